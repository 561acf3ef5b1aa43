from collections import Counter
from random import Random
from uuid import UUID

from hypothesis import example, given
from hypothesis import strategies as st

from cutshot.rules.advancement import ResolutionState, resolve_bracket
from cutshot.rules.brackets import Section, SourceKind, generate_double_elimination
from cutshot.rules.formats import FinalFormat
from cutshot.rules.scoring import Side
from tests.rules.support import (
    create_entry_ids,
    create_result,
    entry_counts,
    get_decided_matches,
    get_ranks_by_seed,
    play_bracket,
    seeded_settings,
)

AVP_ROUTING = (
    "1-16 8-9 5-12 4-13 3-14 6-11 7-10 2-15 W1-W2 W3-W4 W5-W6 W7-W8 W9-W10 W11-W12 "
    "L7-L8 L5-L6 L3-L4 L1-L2 W15-L10 W16-L9 W17-L12 W18-L11 W19-W20 W21-W22 W23-L14 W24-L13 "
    "W13-W25 W14-W26 W27-W28"
)
SOURCE_PREFIXES = {SourceKind.SEED: "", SourceKind.WINNER: "W", SourceKind.LOSER: "L"}
randoms = st.randoms(use_true_random=True)


def test_crossover_routing_for_16_entries_equals_the_avp_tour():
    bracket = generate_double_elimination(16, FinalFormat.CROSSOVER)

    routing = ["-".join(f"{SOURCE_PREFIXES[kind]}{n}" for kind, n in match.sources) for match in bracket]
    assert " ".join(routing) == AVP_ROUTING


def test_crossover_ranks_follow_the_round_of_elimination():
    bracket = generate_double_elimination(16, FinalFormat.CROSSOVER)

    ranks = get_ranks_by_seed(bracket, play_bracket(bracket, 16))

    assert ranks == [1, 2, 3, 3, 5, 5, 7, 7, 9, 9, 9, 9, 13, 13, 13, 13]


def test_loser_passes_its_bye_into_losers_round_two():
    bracket = generate_double_elimination(7, FinalFormat.GRAND_FINAL)

    resolutions = resolve_bracket(bracket, create_entry_ids(7), {2: create_result(4, 5, Side.A)})

    last_match = [match for match in bracket if UUID(int=5) in resolutions[match.number].entry_ids][-1]
    assert (last_match.section, last_match.round_number) == (Section.LOSERS, 2)


def test_seven_entries_play_12_matches_without_the_bracket_reset():
    resolutions = play_bracket(generate_double_elimination(7, FinalFormat.GRAND_FINAL), 7)

    assert len(get_decided_matches(resolutions)) == 12


def test_bracket_reset_is_played_when_the_losers_side_wins_the_grand_final():
    bracket = generate_double_elimination(4, FinalFormat.GRAND_FINAL)

    resolutions = play_bracket(bracket, 4, results={6: create_result(1, 2, Side.B)})

    assert len(get_decided_matches(resolutions)) == 7


@seeded_settings
@given(entry_counts, randoms)
@example(2, Random(0))
@example(256, Random(0))
def test_grand_final_format_eliminates_every_entry_but_one_on_two_losses(entry_count, random):
    bracket = generate_double_elimination(entry_count, FinalFormat.GRAND_FINAL)

    resolutions = play_bracket(bracket, entry_count, lambda *_: random.choice(list(Side)))

    loss_counts = Counter(resolution.loser for resolution in get_decided_matches(resolutions))
    assert list(loss_counts.values()).count(2) == entry_count - 1


@seeded_settings
@given(entry_counts.filter(lambda count: count >= 4), randoms)
def test_crossover_match_count(entry_count, random):
    bracket = generate_double_elimination(entry_count, FinalFormat.CROSSOVER)

    resolutions = play_bracket(bracket, entry_count, lambda *_: random.choice(list(Side)))

    assert len(get_decided_matches(resolutions)) == 2 * entry_count - 3


@seeded_settings
@given(entry_counts, st.sampled_from(FinalFormat), randoms)
def test_bracket_completes_despite_double_forfeits(entry_count, final_format, random):
    bracket = generate_double_elimination(entry_count, final_format)

    resolutions = play_bracket(bracket, entry_count, lambda *_: random.choice([*Side, *Side, None]))

    assert all(resolution.state is not ResolutionState.OPEN for resolution in resolutions.values())
