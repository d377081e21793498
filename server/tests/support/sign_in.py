def request_code(api, email, **fields):
    return api.post("/auth/request", json={"email": email, **fields})


def verify_code(api, email, code):
    return api.post("/auth/verify", json={"email": email, "code": code})


def advance_code_age(database, email, age):
    """Make the stored code of `email` older by the timedelta `age`."""
    database.execute(
        "UPDATE sign_in_codes SET expires_at = expires_at - %s WHERE email = %s", [age, email]
    )
