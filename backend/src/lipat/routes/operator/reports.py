from typing import Annotated

from fastapi import APIRouter, Query, Request
from fastapi.responses import StreamingResponse

from lipat.routes.dependencies import CurrentOperator, RequestLanguage, Uow
from lipat.schemas.base import Page
from lipat.schemas.events import Resource
from lipat.schemas.reconciliation import ReconciliationReport
from lipat.schemas.reports import AuditEntryResponse, AuditLogRequest, ExportRequest, SummaryRequest, SummaryResponse
from lipat.services import audit
from lipat.services.money.reconciliation import reconcile_money
from lipat.services.operator import export, reports

router = APIRouter(tags=[Resource.REPORTS])


@router.get("/reports/summary")
async def get_report_summary(
    uow: Uow, operator: CurrentOperator, request: Annotated[SummaryRequest, Query()]
) -> SummaryResponse:
    return await reports.summarize_orders(uow, request.day_count)


@router.get("/reports/reconciliation")
async def get_reconciliation(uow: Uow, operator: CurrentOperator) -> ReconciliationReport:
    return await reconcile_money(uow)


@router.get(
    "/reports/transactions.csv",
    response_class=StreamingResponse,
    responses={200: {"content": {"text/csv": {"schema": {"type": "string"}}}}},
)
async def export_transactions(
    uow: Uow,
    operator: CurrentOperator,
    request: Annotated[ExportRequest, Query()],
    language: RequestLanguage,
    http_request: Request,
) -> StreamingResponse:
    chunks = export.export_transactions(uow, http_request.app.state.runtime, operator, request, language)
    disposition = f'attachment; filename="lipat-transactions-{request.start_date}-{request.end_date}.csv"'
    return StreamingResponse(chunks, media_type="text/csv", headers={"Content-Disposition": disposition})


@router.get("/audit-log")
async def list_audit_entries(
    uow: Uow, operator: CurrentOperator, request: Annotated[AuditLogRequest, Query()]
) -> Page[AuditEntryResponse]:
    return await audit.list_audit_entries(uow, request)
