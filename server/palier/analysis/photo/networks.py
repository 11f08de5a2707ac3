"""Runs the three TFLite models, and maps their classes to catalog item keys."""

from dataclasses import dataclass
from pathlib import Path
from typing import Any

import numpy as np
from ai_edge_litert.interpreter import Interpreter
from numpy.typing import NDArray
from PIL import Image

THREAD_COUNT = 2
MIN_SEGMENT_AREA_RATIO = 0.006
MIN_DETECTION_SCORE = 0.4
MIN_ADDITIONAL_DETECTION_SCORE = 0.55
MIN_CLASSIFICATION_SCORE = 0.2
MAX_BOX_OVERLAP_RATIO = 0.6

ITEM_KEYS_BY_ADE20K_CLASS = {
    1: "walls", 4: "floor", 6: "ceiling", 8: "bed", 9: "window", 10: "lawn", 11: "cabinets",
    15: "door", 16: "table", 19: "curtains", 20: "chair", 24: "sofa", 25: "shelves",
    28: "mirror", 29: "rug", 31: "armchair",
}  # fmt: skip
ITEM_KEYS_BY_COCO_CLASS = {
    61: "chair", 62: "sofa", 64: "bed", 66: "table", 69: "toilet_bowl", 71: "television",
    77: "microwave", 78: "oven", 79: "toaster", 80: "sink", 81: "refrigerator",
}  # fmt: skip
ITEM_KEYS_BY_IMAGENET_CLASS = {
    436: "bathtub", 535: "dishwasher", 557: "fireplace", 620: "lamp", 652: "microwave",
    754: "radiator", 761: "refrigerator", 795: "shower", 847: "lamp", 862: "toilet_bowl",
    877: "bathtub", 897: "sink", 898: "washing_machine",
}  # fmt: skip

Pixels = NDArray[np.uint8]


@dataclass(frozen=True)
class Sighting:
    item_key: str
    confidence: float
    count: int = 1
    pixels: Pixels | None = None
    """RGB rows that belong to the item, when the model outlines it."""


def create_interpreter(path: Path) -> Any:
    return Interpreter(str(path), num_threads=THREAD_COUNT)  # type: ignore[no-untyped-call]


class Network:
    def __init__(self, path: Path) -> None:
        self._interpreter = create_interpreter(path)
        self._interpreter.allocate_tensors()
        self._input = self._interpreter.get_input_details()[0]
        self.input_size = (int(self._input["shape"][2]), int(self._input["shape"][1]))

    def run_inference(self, image: Image.Image) -> list[NDArray[Any]]:
        resized = image.resize(self.input_size, Image.Resampling.BILINEAR)
        tensor = np.asarray(resized, np.float32)[np.newaxis] / 127.5 - 1
        self._interpreter.set_tensor(self._input["index"], tensor)
        self._interpreter.invoke()
        outputs = self._interpreter.get_output_details()
        return [self._interpreter.get_tensor(output["index"])[0] for output in outputs]


def segment_surfaces(segmenter: Network, image: Image.Image) -> list[Sighting]:
    padded = Image.new("RGB", segmenter.input_size, (128, 128, 128))
    scaled = image.copy()
    scaled.thumbnail(segmenter.input_size)
    padded.paste(scaled)
    classes = segmenter.run_inference(padded)[0][: scaled.height, : scaled.width]
    pixels = np.asarray(scaled)
    sightings = []
    for class_index, item_key in ITEM_KEYS_BY_ADE20K_CLASS.items():
        mask = classes == class_index
        if (area_ratio := float(mask.mean())) > MIN_SEGMENT_AREA_RATIO:
            # The model returns no score: a larger area is less often a misclassified patch.
            sightings.append(Sighting(item_key, min(0.9, 0.5 + 4 * area_ratio), 1, pixels[mask]))
    return sightings


def compute_overlap_ratio(first: NDArray[Any], second: NDArray[Any]) -> float:
    """Return the intersection of two (top, left, bottom, right) boxes over the smaller area."""
    sides = np.minimum(first[2:], second[2:]) - np.maximum(first[:2], second[:2])
    smaller_area = min(np.prod(first[2:] - first[:2]), np.prod(second[2:] - second[:2]))
    return float(np.prod(sides.clip(0)) / max(smaller_area, 1e-6))


def crop_box_centre(image: Image.Image, box: NDArray[Any]) -> Pixels:
    top, left, bottom, right = box.clip(0, 1) * np.tile([image.height, image.width], 2)
    x_margin, y_margin = (right - left) / 4, (bottom - top) / 4
    centre = (left + x_margin, top + y_margin, right - x_margin + 1, bottom - y_margin + 1)
    return np.asarray(image.crop(centre)).reshape(-1, 3)


def detect_objects(detector: Network, image: Image.Image) -> list[Sighting]:
    boxes, classes, scores, _ = detector.run_inference(image)
    sightings = []
    for class_index, item_key in ITEM_KEYS_BY_COCO_CLASS.items():
        is_match = (classes == class_index) & (scores >= MIN_DETECTION_SCORE)
        distinct_boxes: list[NDArray[Any]] = []
        for box, box_score in zip(boxes[is_match], scores[is_match], strict=True):
            if distinct_boxes and box_score < MIN_ADDITIONAL_DETECTION_SCORE:
                break  # Boxes come by decreasing score, and weak ones inflate the count.
            if all(
                compute_overlap_ratio(box, kept) < MAX_BOX_OVERLAP_RATIO for kept in distinct_boxes
            ):
                distinct_boxes.append(box)
        if distinct_boxes:
            pixels = crop_box_centre(image, distinct_boxes[0])
            score = float(scores[is_match].max())
            sightings.append(Sighting(item_key, score, len(distinct_boxes), pixels))
    return sightings


def list_crops(image: Image.Image) -> list[Image.Image]:
    """Return the whole image and a 3 × 3 grid of overlapping half-size crops."""
    width, height = image.size
    corners = [(column * width / 4, row * height / 4) for row in range(3) for column in range(3)]
    return [image, *(image.crop((x, y, x + width / 2 + 1, y + height / 2 + 1)) for x, y in corners)]


def classify_crops(classifier: Network, image: Image.Image) -> list[Sighting]:
    scores = np.max([classifier.run_inference(crop)[0] for crop in list_crops(image)], axis=0)
    return [
        Sighting(item_key, float(scores[class_index]))
        for class_index, item_key in ITEM_KEYS_BY_IMAGENET_CLASS.items()
        if scores[class_index] >= MIN_CLASSIFICATION_SCORE
    ]
