from concurrent.futures import Future

from sqlalchemy.exc import IntegrityError, OperationalError

from cubemark.measurements.group_commit import commit_batch


def run_batch(items, commit_items):
    batch = [(item, Future()) for item in items]
    commit_batch(batch, commit_items)
    return [outcome.exception(timeout=0) for _, outcome in batch]


def test_item_that_violates_a_constraint_does_not_fail_its_batch():
    committed_items, violation = [], IntegrityError("INSERT", None, Exception("Duplicate entry"))

    def commit_items(items):
        if "duplicate" in items:
            raise violation
        committed_items.extend(items)
        return items

    errors = run_batch(["first", "duplicate", "last"], commit_items)

    assert (errors, committed_items) == ([None, violation, None], ["first", "last"])


def test_outage_fails_every_item_after_one_attempt():
    attempts, outage = [], OperationalError("COMMIT", None, Exception("Lost connection"))

    def commit_items(items):
        attempts.append(items)
        raise outage

    errors = run_batch(["first", "last"], commit_items)

    assert (errors, attempts) == ([outage, outage], [["first", "last"]])
