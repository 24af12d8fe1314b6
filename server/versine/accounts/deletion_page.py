"""The web page for deleting an account without the app, which Google Play requires."""

from pathlib import Path
from typing import Annotated, Literal

from fastapi import APIRouter, Form, Request, Response
from fastapi.templating import Jinja2Templates
from jinja2 import Environment, FileSystemLoader
from pydantic import ValidationError

from versine.accounts.email_codes import InvalidCodeError
from versine.accounts.models import CodePurpose
from versine.accounts.schemas import CodeRequest, CodeSubmission
from versine.accounts.service import AccountServiceDependency
from versine.rate_limits.limiter import RateLimitedError

STATIC_DIRECTORY = Path(__file__).parent / "static"
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": "default-src 'self'; form-action 'self'; frame-ancestors 'none'",
}
INVALID_EMAIL_TEXT = "That doesn't look like an email address. Check it and try again."
INVALID_CODE_TEXT = "That code is wrong or has expired. Check it, or start again for a new one."
RATE_LIMITED_TEXT = "Too many tries. Please try again later."

FormField = Annotated[str, Form()]

templates = Jinja2Templates(
    env=Environment(loader=FileSystemLoader(Path(__file__).parent / "templates"), autoescape=True)
)
router = APIRouter(prefix="/account/deletion", include_in_schema=False)


def render_page(
    request: Request,
    step: Literal["email", "code", "done"],
    email: str = "",
    error: str | None = None,
    status_code: int = 200,
) -> Response:
    context = {"step": step, "email": email, "error": error}
    return templates.TemplateResponse(
        request, "deletion.html.jinja", context, status_code, PAGE_HEADERS
    )


@router.get("")
def show_deletion_page(request: Request) -> Response:
    return render_page(request, "email")


@router.post("")
def request_deletion_code(
    request: Request, accounts: AccountServiceDependency, email: FormField = ""
) -> Response:
    try:
        email = CodeRequest(email=email).email
        accounts.request_code(email, CodePurpose.ACCOUNT_DELETION)
    except ValidationError:
        return render_page(request, "email", email, INVALID_EMAIL_TEXT, 400)
    except RateLimitedError:
        return render_page(request, "email", email, RATE_LIMITED_TEXT, 429)
    return render_page(request, "code", email)


@router.post("/confirm")
def confirm_deletion(
    request: Request,
    accounts: AccountServiceDependency,
    email: FormField = "",
    code: FormField = "",
) -> Response:
    try:
        accounts.delete_account_by_code(CodeSubmission(email=email, code=code))
    except (ValidationError, InvalidCodeError):
        return render_page(request, "code", email, INVALID_CODE_TEXT, 400)
    except RateLimitedError:
        return render_page(request, "code", email, RATE_LIMITED_TEXT, 429)
    return render_page(request, "done")
