"""Tools for laying out a piece as a coloured height field and photographing it."""
