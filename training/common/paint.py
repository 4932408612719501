"""Painting on float32 pictures. OpenCV is several times quicker at it than broadcasting over three channels."""

import cv2
import numpy as np


def blur(image: np.ndarray, sigma: float) -> np.ndarray:
    return cv2.GaussianBlur(image.astype(np.float32, copy=False), (0, 0), sigma).reshape(image.shape)


def quick_blur(image: np.ndarray, sigma: float) -> np.ndarray:
    """Nearly the same, but a wide blur is done on a smaller copy."""
    if sigma > 3:
        return cv2.resize(quick_blur(cv2.pyrDown(image), sigma / 2), image.shape[1::-1])
    return blur(image, sigma)


def lit(rgb: np.ndarray, light: np.ndarray) -> np.ndarray:
    """A picture or one colour, times the light at each pixel."""
    light = light.astype(np.float32, copy=False)
    return cv2.merge([light * float(level) for level in rgb]) if rgb.ndim == 1 else rgb * cv2.merge([light] * 3)


def blend(under: np.ndarray, over: np.ndarray, alpha: np.ndarray) -> np.ndarray:
    """`over` is a picture or one colour."""
    picture = lit(over, np.ones_like(alpha)) if over.ndim == 1 else over
    return cv2.blendLinear(*(np.asarray(layer, np.float32) for layer in (under, picture, 1 - alpha, alpha)))


def mean_colour(rgb: np.ndarray, mask: np.ndarray) -> np.ndarray:
    return np.array(cv2.mean(rgb, (mask > 0.5).astype(np.uint8))[:3], np.float32)
