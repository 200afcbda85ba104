class FakeFeePayer:
    pass
