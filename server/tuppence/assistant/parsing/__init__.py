"""Pure rules that read a message. Each extractor returns what it found and the rest."""
