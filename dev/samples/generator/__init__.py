"""Draws the sample garments and the mannequin. Lengths are centimetres and colours are linear RGB."""
