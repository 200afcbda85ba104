"""Development entries, fakes and demo data. The wheel does not include this package."""
