"""Random changes that imitate other cameras, light, framing and backgrounds."""

import io
import math
import random
from collections.abc import Sequence

import numpy as np
from PIL import Image, ImageEnhance, ImageFilter
from scipy import ndimage

from cropmodel.photos import OTHER, Photo

type Frame = tuple[int, int]


def choose_frame(photo: Photo, *, large: bool) -> Frame:
    """Width and height to train at: rice lesions are tiny, and coffee photos are long.

    Other crops get those frames now and then, or the frame itself would give the crop away.
    """
    extra = 32 if large else 0
    if photo.crop == "rice" or random.random() < (0.2 if photo.crop == OTHER else 0.02):
        return 320 + extra, 320 + extra
    if random.random() < (0.7 if photo.crop == "coffee" else 0.05):
        length, breadth = 320 + 2 * extra, 192 + extra
        return random.choice([(length, breadth), (breadth, length)])
    return 224 + extra, 224 + extra


def augment(photo: Photo, frame: Frame, backgrounds: Sequence[Photo]) -> Image.Image:
    image = Image.open(photo.path).convert("RGB")
    if photo.source == "bracol" and random.random() < 0.6:
        image = _replace_background(image, random.choice(backgrounds))
    image = _reframe(image, frame, upright=photo.source == "paddydoctor")
    return _degrade(_recolour(image))


def _replace_background(image: Image.Image, background: Photo) -> Image.Image:
    """Lifts a leaf off white paper, so that the paper can't stand for its disease."""
    hsv = np.asarray(image.reduce(2).convert("HSV"))
    leaf = ndimage.binary_opening((hsv[..., 1] > 80) | (hsv[..., 2] < 90))
    leaf = ndimage.binary_fill_holes(ndimage.binary_closing(leaf, iterations=2))
    if not 0.2 < leaf.mean() < 0.8:
        return image
    mask = Image.fromarray(leaf.astype(np.uint8) * 255).resize(image.size)
    scene = _reframe(Image.open(background.path).convert("RGB"), image.size, upright=False)
    return Image.composite(image, scene, mask)


def _reframe(image: Image.Image, frame: Frame, *, upright: bool) -> Image.Image:
    width, height = frame
    if (width - height) * (image.width - image.height) < 0:
        image = image.transpose(Image.Transpose.ROTATE_90)
    aspect = width / height * math.exp(random.uniform(-0.2, 0.2))
    closest = 0.7 if upright or random.random() < 0.75 else 0.45
    box_width = min(image.width, image.height * aspect) * random.uniform(closest, 0.999)
    box_height = box_width / aspect
    left = random.triangular(0, image.width - box_width)
    top = random.triangular(0, image.height - box_height)
    if random.random() < 0.3:
        grey = random.randint(40, 255)
        angle = random.uniform(-1, 1) * (25 if upright else 45)
        image = image.rotate(angle, Image.Resampling.BILINEAR, fillcolor=(grey, grey, grey))
    box = (left, top, left + box_width, top + box_height)
    image = image.resize(frame, Image.Resampling.BICUBIC, box)

    flips = [Image.Transpose.FLIP_LEFT_RIGHT]
    if not upright:
        flips.append(Image.Transpose.FLIP_TOP_BOTTOM)
        if width == height:
            flips.append(Image.Transpose.TRANSPOSE)
    for flip in flips:
        if random.random() < 0.5:
            image = image.transpose(flip)
    return image


def _recolour(image: Image.Image) -> Image.Image:
    """Exposure, tone, white balance and saturation. Hue stays, since yellowing is a symptom."""
    if random.random() < 0.1:
        return image
    tone = np.linspace(0, 1, 256) ** math.exp(random.uniform(-0.35, 0.35))
    tone = ((tone - 0.45) * random.uniform(0.75, 1.2) + 0.45) * random.uniform(0.75, 1.2)
    curves = np.concatenate([tone * random.uniform(1 - x, 1 + x) for x in (0.1, 0.05, 0.18)])
    image = image.point((curves.clip(0, 1) * 255).round().astype(int).tolist())
    return ImageEnhance.Color(image).enhance(random.uniform(0.6, 1.35))


def _degrade(image: Image.Image) -> Image.Image:
    optics = random.random()
    if optics < 0.15:
        image = image.filter(ImageFilter.GaussianBlur(random.uniform(0.4, 1.3)))
    elif optics < 0.3:
        image = ImageEnhance.Sharpness(image).enhance(random.uniform(1.5, 2.5))
    if random.random() < 0.55:
        return image
    encoded = io.BytesIO()
    image.save(encoded, random.choice(["JPEG", "WEBP"]), quality=random.randint(45, 90), method=0)
    return Image.open(encoded).convert("RGB")
