"""Prints mail instead of sending it, and lists it at `/dev/mails`."""

from fastapi import APIRouter, Request

from lipat.gateways.mail import Mail
from tests.fakes.mail import FakeMailer

router = APIRouter(include_in_schema=False)


class PrintingMailer(FakeMailer):
    async def send_mail(self, mail: Mail) -> None:
        await super().send_mail(mail)
        print(f"\nMail to {mail.recipient}: {mail.subject}\n{mail.body}\n", flush=True)


@router.get("/dev/mails")
async def list_mails(request: Request) -> list[Mail]:
    mailer: PrintingMailer = request.app.state.runtime.gateways.mailer
    return mailer.sent_mails
