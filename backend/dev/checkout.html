<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Test checkout</title>
    <style>
      body { margin: 0; padding: 48px 16px; background: #fbf8f3; color: #1f2e36; font: 16px/1.4 system-ui, sans-serif; }
      main { max-width: 340px; margin: auto; padding: 24px; border: 1px solid #e3ded5; border-radius: 16px; background: #fff; text-align: center; }
      p { color: #596972; }
      button { width: 100%; height: 52px; margin-top: 12px; border: 1px solid #e3ded5; border-radius: 26px; background: #fff; color: #b5392a; font: inherit; font-weight: 700; }
      button[value='succeeded'] { border: 0; background: #ffbd4a; color: #3d2a00; }
    </style>
  </head>
  <body>
    <main>
      <p>Test checkout · $ref</p>
      <h1>$amount</h1>
      <p>$message</p>
      <form method="post" $form_attributes>
        <button name="status" value="succeeded">Pay</button>
        <button name="status" value="failed">Decline</button>
      </form>
    </main>
  </body>
</html>
