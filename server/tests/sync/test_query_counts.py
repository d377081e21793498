from dev.query_log import record_queries
from tests.support.records import (
    build_allergen,
    build_collection,
    build_history,
    build_item,
    build_member,
)


def build_batch(group_count):
    """Each group has five record types and causes one merge."""
    records = []
    for index, history_entry in enumerate(build_history(group_count)):
        member = build_member()
        collections = [build_collection(name=f"Collection {index}") for _ in range(2)]
        records += [history_entry, member, build_allergen(memberId=member["id"])]
        records += [*collections, *map(build_item, collections)]
    return records


def test_pull_without_changes_runs_two_queries(phone):
    revision = phone.push_records(*build_history(10))

    with record_queries() as queries:
        phone.pull_page(revision)

    assert len(queries) == 2


def test_pull_with_changes_runs_three_queries(phone):
    phone.push_records(*build_batch(10))

    with record_queries() as queries:
        phone.pull_page()

    assert len(queries) == 3


def test_query_count_of_a_push_does_not_grow_with_the_batch(sign_in):
    first_phone, second_phone = sign_in(), sign_in()

    with record_queries() as small_batch_queries:
        first_phone.push_records(*build_batch(1))
    with record_queries() as large_batch_queries:
        second_phone.push_records(*build_batch(70))

    assert len(large_batch_queries) == len(small_batch_queries)
