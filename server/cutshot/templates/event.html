{% extends "page.html" %}
{% set start_text = format_date_time(event.start_at, event.time_zone) %}
{% set entry_noun = "team" if event.registers_teams else "player" %}
{% set status_labels = {"full": "Waitlist open", "in_progress": "In progress", "completed": "Finished", "cancelled": "Cancelled"} %}
{% set format_labels = {"single_elimination": "Single elimination", "double_elimination": "Double elimination", "pool_play": "Pool play, then bracket", "round_robin": "Round robin"} %}
{% set outcome_labels = {"retired": "Retired", "forfeit": "Forfeit", "double_forfeit": "Double forfeit"} %}

{% macro render_matches(title, matches) %}
{% if matches %}
<h2>{{ title }}</h2>
{% for match in matches %}
<table class="card">
  <caption>
    {{ match.round_name }}
    {% if match.court_number %} · Court {{ match.court_number }}{% endif %}
    {% if match.status == "scheduled" and match.scheduled_at %} · {{ format_date_time(match.scheduled_at, event.time_zone) }}{% endif %}
    {% if match.outcome in outcome_labels %} · {{ outcome_labels[match.outcome] }}{% endif %}
  </caption>
  {% for key, side in [("a", match.side_a), ("b", match.side_b)] %}
  <tr{% if match.winner_side == key %} class="winner"{% endif %}>
    <th scope="row">{{ side.name }}</th>
    {% for score in match.sets %}<td>{{ score[key] }}</td>{% endfor %}
  </tr>
  {% endfor %}
</table>
{% endfor %}
{% endif %}
{% endmacro %}

{% block title %}{{ event.name }}{% endblock %}

{% block head %}
<meta name="robots" content="noindex" />
<meta property="og:title" content="{{ event.name }}" />
<meta property="og:description" content="{{ start_text }} · {{ event.venue_text }}, {{ event.city }}" />
{% if event.status == "in_progress" %}<meta http-equiv="refresh" content="60" />{% endif %}
<style>
  h1 { margin: 4px 0 12px; }
  h2 { margin: 28px 0 0; font-size: 20px; }
  .overline { margin: 24px 0 0; color: #fc0; font-size: 13px; font-weight: 700; letter-spacing: 0.06em; text-transform: uppercase; }
  .description { white-space: pre-line; }
  dl { display: grid; grid-template-columns: auto 1fr; gap: 8px 16px; }
  dt, caption, thead { color: #a0aab5; }
  dd { margin: 0; }
  table.card { width: 100%; margin: 6px 0 12px; padding: 8px 12px; font-variant-numeric: tabular-nums; }
  caption { padding-top: 8px; font-size: 13px; text-align: left; }
  thead { font-size: 13px; }
  th { padding: 4px 0; font-weight: 500; text-align: left; }
  td, th.number { width: 1%; min-width: 28px; padding-left: 10px; text-align: right; white-space: nowrap; }
  .winner, .winner th { color: #fc0; font-weight: 700; }
</style>
{% endblock %}

{% block content %}
<p class="overline">{{ event.type }} · {{ status_labels.get(event.status, "Coming up") }}</p>
<h1>{{ event.name }}</h1>
<dl class="card">
  <dt>When</dt><dd>{{ start_text }}</dd>
  <dt>Where</dt><dd>{{ event.venue_text }}, {{ event.city }}</dd>
  <dt>Division</dt><dd>{{ event.division }} · {{ event.surface | capitalize }}</dd>
  {% if event.format %}<dt>Format</dt><dd>{{ format_labels[event.format] }}</dd>{% endif %}
  <dt>Entries</dt><dd>{{ event.reserved_count }} of {{ event.capacity }} {{ entry_noun }}s</dd>
  <dt>Fee</dt><dd>{{ format_money(event.fee_cents) ~ " per " ~ entry_noun if event.fee_cents else "Free" }}</dd>
</dl>
<a class="button" href="cutshot://events/{{ event.id }}">Open in Cutshot</a>
{% if event.description %}<p class="description">{{ event.description }}</p>{% endif %}

{% set ranked_entries = draw.entries | selectattr("final_rank") | sort(attribute="final_rank") %}
{% if ranked_entries %}
<h2>Final ranks</h2>
<table class="card">
  {% for entry in ranked_entries %}
  <tr{% if entry.final_rank == 1 %} class="winner"{% endif %}><th scope="row">{{ entry.name }}</th><td>{{ entry.final_rank }}</td></tr>
  {% endfor %}
</table>
{% endif %}

{{ render_matches("Live now", draw.matches | selectattr("status", "eq", "live") | list) }}

{% for pool in draw.pools %}
<h2>{{ pool.name }}</h2>
<table class="card">
  <thead><tr><th>{{ entry_noun | capitalize }}</th><th class="number">W–L</th><th class="number">Sets</th></tr></thead>
  {% for standing in pool.standings %}
  <tr>
    <th scope="row">{{ standing.rank }}. {{ standing.name }}</th>
    <td>{{ standing.wins }}–{{ standing.losses }}</td>
    <td>{{ standing.sets_won }}–{{ standing.sets_lost }}</td>
  </tr>
  {% endfor %}
</table>
{% for note in pool.tiebreak_notes %}<p>{{ note }}</p>{% endfor %}
{% endfor %}

{% set scheduled_matches = draw.matches | selectattr("status", "eq", "scheduled") | selectattr("scheduled_at") | sort(attribute="scheduled_at") %}
{{ render_matches("Coming up", scheduled_matches[:2 * event.court_count]) }}
{{ render_matches("Results", draw.matches | selectattr("status", "eq", "final") | reverse | list) }}
{% endblock %}
