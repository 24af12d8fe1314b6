from fastapi import APIRouter, Response

from versine.accounts.dependencies import UNAUTHORIZED_RESPONSE, CurrentUser
from versine.accounts.models import CodePurpose
from versine.accounts.schemas import CodeRequest, NewPasswordRequest, SessionResponse, SignInRequest
from versine.accounts.service import AccountServiceDependency
from versine.errors import describe_errors
from versine.rate_limits.limiter import RATE_LIMITED_RESPONSE

CODE_RESPONSES = RATE_LIMITED_RESPONSE | describe_errors(
    {400: "`invalid_code`: the code is wrong, expired, used or out of attempts."}
)
SIGN_IN_RESPONSES = RATE_LIMITED_RESPONSE | describe_errors(
    {400: "`invalid_credentials`: the email or password is wrong."}
)

router = APIRouter(tags=["accounts"])


@router.post(
    "/auth/sign-up", status_code=202, response_class=Response, responses=RATE_LIMITED_RESPONSE
)
def sign_up(request: CodeRequest, accounts: AccountServiceDependency) -> None:
    """Emails a code for `/auth/verify-email`, replacing any earlier one.

    The answer is the same when the address has an account; its owner is told by email.
    """
    accounts.request_code(request.email, CodePurpose.SIGN_UP)


@router.post("/auth/verify-email", responses=CODE_RESPONSES)
def verify_email(
    request: NewPasswordRequest, accounts: AccountServiceDependency
) -> SessionResponse:
    """Creates the account and signs in."""
    return accounts.create_account(request)


@router.post("/auth/sign-in", responses=SIGN_IN_RESPONSES)
def sign_in(request: SignInRequest, accounts: AccountServiceDependency) -> SessionResponse:
    return accounts.sign_in(request)


@router.post("/auth/renew", responses=UNAUTHORIZED_RESPONSE | RATE_LIMITED_RESPONSE)
def renew_token(user: CurrentUser, accounts: AccountServiceDependency) -> SessionResponse:
    """Returns a token that lasts 90 days from now."""
    return accounts.renew_token(user)


@router.post("/auth/sign-out", status_code=204, responses=UNAUTHORIZED_RESPONSE)
def sign_out(user: CurrentUser, accounts: AccountServiceDependency) -> None:
    """Revokes this device's tokens and closes its socket."""
    accounts.sign_out(user)


@router.post(
    "/auth/password-reset",
    status_code=202,
    response_class=Response,
    responses=RATE_LIMITED_RESPONSE,
)
def request_password_reset(request: CodeRequest, accounts: AccountServiceDependency) -> None:
    """Emails a code if the address has an account. The answer is the same if it has none."""
    accounts.request_code(request.email, CodePurpose.PASSWORD_RESET)


@router.post("/auth/password-reset/confirm", responses=CODE_RESPONSES)
def confirm_password_reset(
    request: NewPasswordRequest, accounts: AccountServiceDependency
) -> SessionResponse:
    """Sets the password, revokes every earlier token and signs in."""
    return accounts.reset_password(request)


@router.delete("/account", status_code=204, responses=UNAUTHORIZED_RESPONSE)
def delete_account(user: CurrentUser, accounts: AccountServiceDependency) -> None:
    """Deletes the account with its presets and setups. Its purchases can be restored elsewhere."""
    accounts.delete_account(user)
