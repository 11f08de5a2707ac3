"""Prepares the image of a scanned page for recognition."""

import numpy as np
from numpy.typing import NDArray
from PIL import Image, ImageFilter

from palier.analysis.pdf_import.page import Pixels

_INK_LEVEL = 185
_DARK_BAND_LEVEL = 170
_MAX_SKEW_DEGREES = 5


def flatten_background(image: Image.Image) -> Image.Image:
    """Divide by the local paper brightness, which removes shadows and tinted paper."""
    paper = image.reduce(48).filter(ImageFilter.MaxFilter(5)).filter(ImageFilter.BoxBlur(1))
    paper_pixels = np.asarray(paper.resize(image.size, Image.Resampling.BILINEAR), np.float32)
    pixels = np.asarray(image, np.float32) * 255 / np.maximum(paper_pixels, 120)
    return Image.fromarray(pixels.clip(0, 255).astype(np.uint8))


def deskew_image(image: Image.Image) -> Image.Image:
    """Rotate by the angle at which the ink concentrates most in rows."""
    rows, columns = np.nonzero(np.asarray(image.reduce(2)) < _INK_LEVEL)
    if rows.size == 0:
        return image
    step = max(1, rows.size // 60_000)
    rows, columns = rows[::step], columns[::step]

    def measure_concentration(degrees: float) -> float:
        projected = np.rint(rows - columns * np.tan(np.radians(degrees))).astype(np.int64)
        return float(np.square(np.bincount(projected - projected.min())).sum())

    coarse = max(np.arange(-_MAX_SKEW_DEGREES, _MAX_SKEW_DEGREES, 0.2), key=measure_concentration)
    angle = max(np.arange(coarse - 0.2, coarse + 0.2, 0.02), key=measure_concentration)
    return image.rotate(float(angle), Image.Resampling.BICUBIC, fillcolor=255)


def erase_rules(pixels: Pixels, pixels_per_unit: float) -> Pixels:
    """Return dark text on white, without the ruling lines that Tesseract reads as letters."""
    pixels = _invert_dark_bands(pixels, pixels_per_unit)
    is_ink = pixels < np.minimum(_estimate_shading(pixels, pixels_per_unit) - 35, 215)
    is_horizontal = _keep_long_runs(dilate_rows(is_ink, 1), round(28 * pixels_per_unit))
    is_vertical = _keep_long_runs(dilate_rows(is_ink.T, 1), round(17 * pixels_per_unit))
    is_rule = dilate_rows(is_horizontal, 1) | dilate_rows(is_vertical, 1).T
    is_stroke = is_ink & ~is_rule
    # Letters keep the pixels with which they touch an underline.
    is_foot = dilate_rows(is_stroke, 2) & is_ink & ~dilate_rows(is_vertical, 2).T
    is_text = dilate_both_axes(is_stroke) & ~is_rule | is_foot
    return np.where(is_text, pixels, 255).astype(np.uint8)


def _estimate_shading(pixels: Pixels, pixels_per_unit: float) -> NDArray[np.int16]:
    """The background level of each pixel: a morphological closing removes strokes."""
    image = Image.fromarray(pixels)
    small = image.reduce(max(1, round(pixels_per_unit)))
    closed = small.filter(ImageFilter.MaxFilter(5)).filter(ImageFilter.MinFilter(5))
    return np.asarray(closed.resize(image.size, Image.Resampling.BILINEAR), np.int16)


def _invert_dark_bands(pixels: Pixels, pixels_per_unit: float) -> Pixels:
    """Turn light text on a dark band, as in table headers, into dark text on a light one."""
    image = Image.fromarray(pixels)
    small = image.reduce(max(1, round(pixels_per_unit)))
    is_dark = np.asarray(small) < _DARK_BAND_LEVEL
    is_solid = _keep_long_runs(is_dark, 14)
    has_text_gaps_closed = ~_keep_long_runs(~is_solid.T, 13).T
    is_band = _keep_long_runs(_keep_long_runs(has_text_gaps_closed.T, 10).T, 14)
    is_band &= np.asarray(small.filter(ImageFilter.BoxBlur(5))) < 200
    mask = np.asarray(Image.fromarray(is_band).resize(image.size))
    if not mask.any() or (band_level := float(np.median(pixels[mask]))) >= _DARK_BAND_LEVEL:
        return pixels
    inverted = (255 - pixels.astype(np.float32)) * 255 / (255 - band_level)
    return np.where(mask, inverted.clip(0, 255), pixels).astype(np.uint8)


def dilate_rows(mask: NDArray[np.bool_], radius: int) -> NDArray[np.bool_]:
    """Grow `mask` by `radius` rows in both directions."""
    result = mask.copy()
    for offset in range(1, radius + 1):
        result[offset:] |= mask[:-offset]
        result[:-offset] |= mask[offset:]
    return result


def dilate_both_axes(mask: NDArray[np.bool_]) -> NDArray[np.bool_]:
    """Grow `mask` by one pixel in every direction."""
    return dilate_rows(dilate_rows(mask, 1).T, 1).T


def _keep_long_runs(mask: NDArray[np.bool_], min_length: int) -> NDArray[np.bool_]:
    """Keep the horizontal runs of `mask` that have at least `min_length` pixels."""
    padded = np.pad(mask, ((0, 0), (1, 1))).ravel()
    boundaries = np.flatnonzero(padded[1:] != padded[:-1]) + 1
    starts, ends = boundaries[::2], boundaries[1::2]
    is_long = ends - starts >= min_length
    steps = np.zeros(padded.size, np.int8)
    steps[starts[is_long]] = 1
    steps[ends[is_long]] = -1
    return steps.cumsum(dtype=np.int8).reshape(mask.shape[0], -1)[:, 1:-1] > 0
