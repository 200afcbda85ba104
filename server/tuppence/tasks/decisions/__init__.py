"""Requests that go back to the user, and what each response sets off."""
