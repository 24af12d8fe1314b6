"""A store or a broker that never answers must not take the threads of other requests."""

from concurrent.futures import ThreadPoolExecutor
from threading import Event, Semaphore

import anyio.to_thread
import pytest

from dev.fake_store import FAKE_STORES
from tests.support.api import EMAIL, create_preset, get_error, submit_receipt
from tests.support.builders import add_pack
from versine.purchases.models import Store
from versine.purchases.stores import Stores
from versine.task_queue import TaskName
from versine.thread_pools import THREAD_COUNT

PRODUCT_ID = "pack.chamber"
WAIT_TIMEOUT_SECONDS = 60


class HungService:
    """Every call blocks until the test ends."""

    def __init__(self):
        self.started_calls = Semaphore(0)
        self.is_released = Event()

    def block_thread(self, *_arguments, **_options):
        self.started_calls.release()
        self.is_released.wait()

    def verify_receipt(self, receipt):
        self.block_thread()
        return FAKE_STORES.apple.verify_receipt(receipt)

    def verify_notification(self, _signed_payload):
        self.block_thread()


@pytest.fixture
def hung_service():
    service = HungService()
    yield service
    service.is_released.set()


@pytest.fixture
def stores(session_factory, hung_service):
    add_pack(session_factory, "chamber", product_id=PRODUCT_ID)
    return Stores(apple=hung_service, google=FAKE_STORES.google)


@pytest.fixture
def executor(hung_service):
    with ThreadPoolExecutor(THREAD_COUNT + 1) as executor:
        yield executor
        hung_service.is_released.set()


@pytest.fixture
def start_hung_requests(client, executor, hung_service):
    """Returns once as many calls hang as the app has shared threads."""

    def limit_shared_threads():
        anyio.to_thread.current_default_thread_limiter().total_tokens = THREAD_COUNT

    def start_requests(send_request):
        client.portal.call(limit_shared_threads)
        for index in range(THREAD_COUNT):
            executor.submit(send_request, index)
        for _ in range(THREAD_COUNT):
            assert hung_service.started_calls.acquire(timeout=WAIT_TIMEOUT_SECONDS)

    return start_requests


def submit_purchase(client, user, store="apple"):
    return submit_receipt(client, user, store, PRODUCT_ID, f"fake:{PRODUCT_ID}:1")


def send_notification(client):
    return client.post("/purchases/apple-notifications", json={"signedPayload": "payload"})


def get_status_code(executor, send_request, *arguments):
    return executor.submit(send_request, *arguments).result(WAIT_TIMEOUT_SECONDS).status_code


def test_hung_verifications_block_no_other_route(client, user, executor, start_hung_requests):
    start_hung_requests(lambda _: submit_purchase(client, user))

    assert get_status_code(executor, create_preset, client, user) == 200


def test_hung_notifications_block_no_other_route(client, user, executor, start_hung_requests):
    start_hung_requests(lambda _: send_notification(client))

    assert get_status_code(executor, create_preset, client, user) == 200


def test_a_hung_store_does_not_block_the_other_store(client, user, executor, start_hung_requests):
    start_hung_requests(lambda _: submit_purchase(client, user))

    assert get_status_code(executor, submit_purchase, client, user, "google") == 200


def test_a_hung_store_answers_503_after_the_timeout(app, client, user):
    app.state.store_gateway.thread_pools[Store.APPLE].timeout_seconds = 0.01

    assert get_error(submit_purchase(client, user)) == (503, "store_unavailable")


def test_a_hung_broker_blocks_no_other_route(
    app, client, user, executor, hung_service, start_hung_requests
):
    app.state.celery.tasks[TaskName.SEND_CODE_MAIL].apply_async = hung_service.block_thread

    start_hung_requests(
        lambda index: client.post("/auth/sign-up", json={"email": f"{index}{EMAIL}"})
    )

    assert get_status_code(executor, create_preset, client, user) == 200
