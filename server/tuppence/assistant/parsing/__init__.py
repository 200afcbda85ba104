"""Pure rules that read a message in lower case. An extractor returns its result and the rest.

An extractor replaces what it reads with a comma, so that the words on either side of it are not
taken for one phrase.
"""
