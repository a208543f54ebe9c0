def tokenize_text(text: str) -> list[str]:
    return text.lower().split()
