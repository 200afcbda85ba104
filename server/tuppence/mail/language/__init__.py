"""Rules that read the English of a reply, sentence by sentence."""
