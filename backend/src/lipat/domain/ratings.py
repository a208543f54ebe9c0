from lipat.domain.pricing import divide_half_up


def calculate_rating_tenths(rating_sum: int, rating_count: int) -> int:
    """Return the average in tenths of a star, or 0 for a shop without reviews."""
    return divide_half_up(rating_sum * 10, rating_count) if rating_count else 0


def calculate_rating_avg(rating_sum: int, rating_count: int) -> float:
    return calculate_rating_tenths(rating_sum, rating_count) / 10
