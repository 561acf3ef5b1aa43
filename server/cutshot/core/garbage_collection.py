import gc

YOUNG_GENERATION_THRESHOLD = 50_000


def configure_garbage_collector() -> None:
    """Exempt the objects that exist now, such as imported modules, from collection, and collect less often.

    At the default threshold of 700 allocations, one emit to thousands of sockets starts many collections.
    """
    gc.freeze()
    gc.set_threshold(YOUNG_GENERATION_THRESHOLD)
