"""Writes vision/models/sunlit.onnx, which says whether the sun shines on a person's front."""

from pathlib import Path

from common.glance import write_glance

if __name__ == "__main__":
    write_glance("sunlit", Path(__file__).with_name("sun.csv"))
