from lipat.gateways.mail import Mail


class FakeMailer:
    def __init__(self) -> None:
        self.sent_mails: list[Mail] = []

    async def send_mail(self, mail: Mail) -> None:
        self.sent_mails.append(mail)

    async def check_connection(self) -> None:
        pass
