"""Rules that read the English of a reply, starting from `classifier`.

Every pattern matches the output of `normalization`: lower case, with no contractions, and with sums
in pence ("£1250"). docs/mail.md lists the checks that a confirmation must pass.
"""
