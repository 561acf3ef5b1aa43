"""Enumerations that several features share."""

from enum import StrEnum


class Division(StrEnum):
    OPEN = "Open"
    AA = "AA"
    A = "A"
    BB = "BB"
    B = "B"
    C = "C"
    NOVICE = "Novice"


class Surface(StrEnum):
    SAND = "sand"
    INDOOR = "indoor"
    GRASS = "grass"


class PaymentMode(StrEnum):
    IN_APP = "in_app"
    IN_PERSON = "in_person"
