"""The styles, colors and materials that are recognized in text, by canonical lower-case name."""

from enum import StrEnum


class Style(StrEnum):
    MINIMAL = "minimal"
    SCANDI = "scandi"
    INDUSTRIAL = "industrial"
    CLASSIC = "classic"
    PLAYFUL = "playful"
    RUSTIC = "rustic"


def _split_phrases(text: str) -> list[str]:
    return [phrase.strip() for phrase in text.split(",")]


def _invert_groups(groups: dict[str, str]) -> dict[str, str]:
    return {phrase: name for name, text in groups.items() for phrase in _split_phrases(text)}


# Shade to family.
COLOR_FAMILIES = _invert_groups(
    {
        "white": "off-white, ivory",
        "beige": "oatmeal, sand, taupe, mink, champagne, ecru",
        "grey": "charcoal, gunmetal, anthracite, graphite",
        "brown": "tan, chestnut, chocolate, mocha, camel, tortoiseshell",
        "red": "burgundy, oxblood, crimson, scarlet",
        "orange": "terracotta, rust, amber, coral, peach",
        "yellow": "mustard, ochre, lemon, honey",
        "green": "sage, olive, emerald, mint, lime, khaki",
        "blue": "navy, cobalt, teal, turquoise, indigo, duck egg",
        "purple": "lilac, lavender, plum, mauve, violet",
        "pink": "blush, fuchsia, rose",
        "gold": "rose gold",
    }
)
COLORS = frozenset(COLOR_FAMILIES).union(
    COLOR_FAMILIES.values(),
    _split_phrases("black, cream, silver, brass, copper, bronze, multicoloured"),
)

# Material to family.
MATERIAL_FAMILIES = _invert_groups(
    {
        "wood": "oak, walnut, pine, beech, ash, birch, maple, teak, acacia, mahogany, mango wood, "
        "olive wood, plywood",
        "metal": "steel, stainless steel, iron, cast iron, aluminium, brass, copper, bronze, "
        "chrome, zinc, titanium, wrought iron, sterling silver",
        "ceramic": "stoneware, porcelain, bone china, earthenware, terracotta",
        "stone": "marble, granite, slate, travertine",
        "glass": "crystal",
        "fabric": "cotton, linen, wool, cashmere, silk, velvet, boucle, chenille, canvas, denim, "
        "corduroy, tweed, felt, polyester, nylon",
        "leather": "suede, bonded leather",
        "plastic": "acrylic, acetate, polypropylene, polycarbonate, resin, melamine",
    }
)
MATERIALS = frozenset(MATERIAL_FAMILIES).union(
    MATERIAL_FAMILIES.values(),
    _split_phrases(
        "faux leather, faux fur, fur, sheepskin, rattan, cane, bamboo, jute, seagrass, cork, "
        "concrete, enamel, rubber, silicone, paper, mdf, beeswax, soy wax"
    ),
)

STYLES = frozenset(style.value for style in Style)

# Other spellings, to the canonical name.
ALIASES = _invert_groups(
    {
        "minimal": "minimalist, minimalistic, minimalism",
        "scandi": "scandinavian, nordic, japandi",
        "classic": "traditional",
        "rustic": "farmhouse",
        "grey": "gray, slate grey, concrete grey, steel grey, silver grey, stone grey, ash grey",
        "blue": "slate blue, steel blue",
        "sage": "sage green",
        "olive": "olive green",
        "navy": "navy blue",
        "cobalt": "cobalt blue",
        "burgundy": "claret, maroon",
        "gold": "gilt, gilded",
        "multicoloured": "multicolour, multicolor, multicolored, multi coloured, multi colour",
        "wood": "wooden, hardwood, hardwoods, timber",
        "fabric": "marble fabric",
        "aluminium": "aluminum",
        "ceramic": "ceramics, pottery",
        "wool": "woollen, woolen, merino, lambswool",
        "plastic": "plastics, polymer, pvc",
        "rattan": "wicker",
        "enamel": "enamelled, enameled",
        "boucle": "bouclé",
        "faux leather": "vegan leather, pu leather, imitation leather, synthetic leather, "
        "artificial leather, fake leather, leatherette, pleather, leather look, leather effect",
        "faux fur": "fake fur",
    }
)

# These name a trait in a color or material field, but usually something else in prose.
AMBIGUOUS_NAMES = frozenset(
    _split_phrases(
        "mint, lime, lemon, honey, peach, plum, rose, lavender, violet, chocolate, mocha, "
        "chestnut, champagne, camel, sand, rust, iron, ash, felt, crystal"
    )
)

# Phrases that contain a trait's name and do not describe that trait.
UNRELATED_PHRASES = _split_phrases(
    "hand cream, face cream, body cream, eye cream, night cream, day cream, sun cream, ice cream, "
    "shaving cream, olive oil, olive tree, green tea, black tea, white tea, black pepper, "
    "pink pepper, orange blossom, sweet orange, bitter orange, orange peel, orange juice, "
    "clary sage, red wine, white wine, white noise, warm white, cool white, blue light, "
    "black friday, rubber plant, minimal assembly, minimal effort, "
    "minimal maintenance, minimal fuss, industrial strength, industrial grade"
)

# Words that suggest a style without naming it, to that style.
STYLE_CUES = _invert_groups(
    {
        "minimal": "pared back, clean lines, clean lined, understated, sleek, unadorned, "
        "streamlined, monochrome, uncluttered, frameless, seamless, matte white",
        "scandi": "hygge, danish, swedish, pale oak, light oak, pale wood, blonde wood, "
        "tapered legs, oak, birch, beech, sage, oatmeal, boucle",
        "industrial": "loft, warehouse, factory, workshop, riveted, rivets, concrete, gunmetal, "
        "black steel, blackened, galvanised, edison, caged, utilitarian, exposed",
        "classic": "chesterfield, victorian, georgian, edwardian, regency, heritage, wingback, "
        "ornate, fluted, scroll, scrolled, buttoned, tufted, art deco, antique, bone china, "
        "mahogany",
        "playful": "fun, quirky, whimsical, novelty, colourful, colorful, cheerful, rainbow, "
        "polka dot, wavy, wiggly, squiggle, colour block, cartoon, multicoloured",
        "rustic": "reclaimed, distressed, weathered, cottage, hand thrown, hand carved, "
        "handwoven, hand woven, live edge, speckled, reactive glaze, driftwood, rattan, jute, "
        "seagrass, terracotta",
    }
)
