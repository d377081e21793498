import json

FUTURE = "2100-01-01T00:00:00.000Z"
PAST = "2020-01-01T00:00:00.000Z"


def build_receipt(**fields):
    """Return a development receipt, by default of an active monthly trial."""
    defaults = {
        "issuer": "labelight-dev",
        "plan": "monthly",
        "trialActive": True,
        "expiresAt": FUTURE,
    }
    return json.dumps(defaults | fields)


def send_receipt(phone, **fields):
    return phone.http.put("/entitlement", json={"receipt": build_receipt(**fields)})
