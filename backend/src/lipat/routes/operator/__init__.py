from fastapi import APIRouter

from lipat.routes.operator import applications, cases, orders, people, queue, reports, transfers

router = APIRouter(prefix="/operator")
for module in (queue, transfers, applications, cases, orders, people, reports):
    router.include_router(module.router)
