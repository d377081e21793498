from concurrent.futures import ThreadPoolExecutor

from labelight.accounts.service import hash_email
from labelight.database import Base
from tests.support.api_server import get_error
from tests.support.records import build_collection, build_history, build_one_record_per_type
from tests.support.sign_in import request_code


def find_tables_containing(database, identifiers):
    patterns = [f"%{identifier}%" for identifier in identifiers]
    return {
        table
        for table in Base.metadata.tables
        if database.execute(
            f"SELECT FROM {table} t WHERE t::text LIKE ANY(%s)", [patterns]
        ).rowcount
    }


def test_deletion_leaves_no_row(api, database, settings, sign_in):
    phone = sign_in(is_premium=True)
    phone.push_records(*build_one_record_per_type(), build_collection())
    request_code(api, phone.email)
    identifiers = [phone.account_id, phone.email, hash_email(settings, phone.email)]
    assert find_tables_containing(database, identifiers) == set(Base.metadata.tables)

    assert phone.http.delete("/account").status_code == 204

    assert find_tables_containing(database, identifiers) == set()


def test_deletion_keeps_the_records_of_other_users(phone, sign_in):
    other_user = sign_in()
    records = build_one_record_per_type()
    phone.push_records(*records)
    other_user.push_records(*records)

    phone.http.delete("/account")

    assert other_user.pull_records() == records


def test_old_token_does_not_reach_a_new_account_with_the_same_address(phone, sign_in):
    phone.http.delete("/account")

    sign_in(phone.email)

    assert get_error(phone.http.get("/sync")) == (401, "account_deleted")


def test_writes_concurrent_with_deletion_leave_no_record(phone, database):
    with ThreadPoolExecutor(8) as executor:
        pushes = [executor.submit(phone.send_records, *build_history(50)) for _ in range(12)]
        phone.http.delete("/account").raise_for_status()

    assert {push.result().status_code for push in pushes} <= {200, 401}
    assert "history_entries" not in find_tables_containing(database, [phone.account_id])
