"""How a task ends, and its fee."""
