from fastapi import APIRouter

from cutshot.account import deletion
from cutshot.account.schemas import ContactResponse, DeletionCheck
from cutshot.auth.dependencies import SignedInUser
from cutshot.context import ContextDep

router = APIRouter()


@router.get("/me/deletion-check", tags=["events", "payouts"])
async def check_account_deletion(context: ContextDep, user: SignedInUser) -> DeletionCheck:
    return await deletion.check_deletion(context, user)


@router.delete("/me", status_code=204)
async def delete_account(context: ContextDep, user: SignedInUser) -> None:
    await deletion.delete_account(context, user)


@router.get("/contact")
async def get_contact(context: ContextDep) -> ContactResponse:
    return ContactResponse(email=context.settings.contact_email)
