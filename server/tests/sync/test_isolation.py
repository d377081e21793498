from tests.support.records import (
    build_collection,
    build_diet,
    build_item,
    build_mutation,
    build_one_record_per_type,
    build_tombstone,
)


def test_user_reads_no_record_of_another_user(phone, sign_in):
    sign_in().push_records(*build_one_record_per_type())

    phone.push_records(build_diet(diet="keto"))

    assert phone.pull_records() == [build_diet(diet="keto")]


def test_sending_the_ids_of_another_user_does_not_change_their_records(phone, sign_in):
    other_user = sign_in()
    records = build_one_record_per_type()
    revision = other_user.push_records(*records)
    owner_fields = {"userId": str(other_user.account_id), "user_id": str(other_user.account_id)}

    phone.push_records(*(build_tombstone(record, 5) | owner_fields for record in records))

    assert other_user.pull_page() == {"records": records, "revision": revision, "hasMore": False}


def test_newer_records_of_another_user_do_not_win_a_conflict(phone, sign_in):
    records = build_one_record_per_type()
    sign_in().push_records(*(build_tombstone(record, 5) for record in records))

    phone.push_records(*records)

    assert phone.pull_records() == records


def test_mutation_id_of_another_user_is_not_a_duplicate(phone, sign_in):
    mutation = build_mutation(build_diet())
    sign_in().send_mutations([mutation])

    phone.send_mutations([mutation])

    assert phone.pull_records() == [build_diet()]


def test_merge_of_another_user_redirects_nothing(phone, sign_in):
    other_user = sign_in()
    merged = build_collection()
    other_user.push_records(build_collection())
    other_user.push_records(merged)

    phone.push_records(merged, build_item(merged))

    assert phone.pull_records() == [merged, build_item(merged)]
