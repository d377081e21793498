"""The PP-OCR models that the `rapidocr` wheel bundles, run by ONNX Runtime.

RapidOCR's own pipeline reduces each line to a rectangle and each character to its most probable
class. Curved lines need the detector's probability map, and spelling correction needs all class
probabilities, so the models are run directly. Nothing here can download a file.
"""

from importlib.resources import files

import numpy as np
from cv2.typing import MatLike
from onnxruntime import InferenceSession, SessionOptions

from labelight.labels.geometry import FloatArray

DETECTION_MODEL = "PP-OCRv6_det_small.onnx"
RECOGNITION_MODEL = "PP-OCRv6_rec_small.onnx"


class OcrModel:
    """One loaded model. Several threads can call `run_inference` at once."""

    def __init__(self, file_name: str, thread_count: int) -> None:
        options = SessionOptions()
        options.intra_op_num_threads = thread_count
        # Input shapes rarely repeat, so an allocation plan per shape only costs memory.
        options.enable_mem_pattern = False
        # Idle threads must leave the CPU to the API's other requests.
        options.add_session_config_entry("session.intra_op.allow_spinning", "0")
        self._session = InferenceSession(
            str(files("rapidocr") / "models" / file_name),
            options,
            providers=["CPUExecutionProvider"],
        )

    def get_metadata(self, key: str) -> str:
        return str(self._session.get_modelmeta().custom_metadata_map[key])

    def run_inference(self, image: MatLike) -> FloatArray:
        """Return the model's output for one BGR image."""
        batch = image.transpose(2, 0, 1)[np.newaxis].astype(np.float32, order="C") / 127.5 - 1
        return np.asarray(self._session.run(None, {"x": batch})[0][0])
