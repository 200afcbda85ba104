"""Positioned text. The origin is the page's top left corner."""

from dataclasses import dataclass

# In multiples of the text's height.
MAX_ROW_OFFSET = 0.7
MAX_HEIGHT_RATIO = 1.45


@dataclass(frozen=True, eq=False)
class TextBox:
    text: str
    left: float
    top: float
    right: float
    bottom: float
    # From 0 to 100. Only OCR gives less than 100.
    confidence: float = 100

    @property
    def height(self) -> float:
        return self.bottom - self.top

    @property
    def middle(self) -> float:
        return (self.top + self.bottom) / 2

    def shares_row(self, other: "TextBox") -> bool:
        return abs(self.middle - other.middle) < MAX_ROW_OFFSET * max(self.height, other.height)

    def shares_column(self, other: "TextBox") -> bool:
        return self.left < other.right and other.left < self.right

    def has_similar_height(self, other: "TextBox") -> bool:
        return max(self.height, other.height) < MAX_HEIGHT_RATIO * min(self.height, other.height)

    def join_box(self, other: "TextBox") -> "TextBox":
        return TextBox(
            f"{self.text} {other.text}",
            min(self.left, other.left),
            min(self.top, other.top),
            max(self.right, other.right),
            max(self.bottom, other.bottom),
            min(self.confidence, other.confidence),
        )
