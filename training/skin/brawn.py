"""Writes vision/models/brawn.onnx, which says whether to paint someone's hidden limbs with a man's build."""

from pathlib import Path

from common.glance import write_glance

if __name__ == "__main__":
    write_glance("brawn", Path(__file__).with_name("brawn.csv"))
