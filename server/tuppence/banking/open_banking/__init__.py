"""A client of the UK Open Banking Account and Transaction API, under FAPI 1 Advanced."""
