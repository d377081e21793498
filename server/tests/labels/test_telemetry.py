import subprocess
import sys

LOAD_ENGINE = "from labelight.labels.pp_ocr_engine import PpOcrEngine; PpOcrEngine()"


def test_engine_stores_no_telemetry_identifier_or_event(tmp_path):
    subprocess.run([sys.executable, "-c", LOAD_ENGINE], env={"HOME": str(tmp_path)}, check=True)

    assert list(tmp_path.rglob(".onnxruntime")) == []
