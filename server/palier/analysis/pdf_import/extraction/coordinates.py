import pypdfium2 as pdfium
import pypdfium2.raw as pdfium_c

from palier.analysis.pdf_import.page import TextBox


class PageTransform:
    """Maps PDF coordinates to those of the displayed page, with its rotation and crop box."""

    def __init__(self, page: pdfium.PdfPage, units_per_point: float) -> None:
        self.rotation: int = page.get_rotation()
        self._bounds: tuple[float, float, float, float] = page.get_bbox()
        self.units_per_point = units_per_point

    def create_box(self, text: str, rectangle: pdfium_c.FS_RECTF) -> TextBox:
        x0, y0 = self.map_point(rectangle.left, rectangle.top)
        x1, y1 = self.map_point(rectangle.right, rectangle.bottom)
        return TextBox(text, min(x0, x1), min(y0, y1), max(x0, x1), max(y0, y1))

    def map_point(self, x: float, y: float) -> tuple[float, float]:
        left, bottom, right, top = self._bounds
        match self.rotation:
            case 90:
                x, y = y - bottom, x - left
            case 180:
                x, y = right - x, y - bottom
            case 270:
                x, y = top - y, right - x
            case _:
                x, y = x - left, top - y
        return x * self.units_per_point, y * self.units_per_point
