class CatalogAssistantEngine:
    pass
