"""Step 1: downloads the shop pictures and the scans that labels.csv names.

The stamps come from Debian's package tuxpaint-stamps-default, which must be installed.
"""

from pathlib import Path
from urllib.parse import quote
from urllib.request import urlretrieve

from facts.labels import read_labels
from facts.scans import FOLDER as SCANS
from facts.stickers import PICTURES

STAMPS = Path("/usr/share/tuxpaint/stamps")
# Repository, commit and folder on GitHub.
FOLDERS = {
    "abo": "vr-assignments/VR_MiniProject2_IMT2022_073_086_103/b2aa57b4f3360900abc71cac481e5d2b48949cae"
    "/data/dataset/images",
    "emoji": "microsoft/fluentui-emoji/62ecdc0d7ca5c6df32148c169556bc8d3782fca4/assets",
    "eshop": "dotnet/eShop/f75cb1d7f56b6a65dbe0eb578a3e8317a542d6bd/src/Catalog.API/Pics",
    "polymer": "Polymer/shop/2656176adc6fe42031dacb3ad084ce52cac9f3b3/data/images",
    "retail": "aws-samples/retail-demo-store/2a7f892ca6ac0777a41a1a0c47048669a59c1fdf/images",
    "saleor": "saleor/saleor/30e96205b5ec2045a8f298aea62f831a296eecfe/saleor/static/placeholders",
    "scan": "kevinzakka/mujoco_scanned_objects/6ff8d275cebfd5b47e49685e3cfbe64b20e49a3c/models",
    "solidus": "solidusio/solidus/1b847ce6b1a3a27d1402e0518bd91005f2fcb21c/sample/db/samples/images",
    "thrift": "valueisinvalid/StylePops_Modules/acf114f419977fd2a53a607125979ab30759ca50/data/assets/garments/fnauman",
    "venia": "PMET-public/sample-data-media-venia/73669c6387238e806596946afe15431a9d19c238/catalog/product/v/a",
}


def _address(source: str, file: str) -> str:
    if source == "stamps":
        return next(STAMPS.rglob(file)).as_uri()
    if source == "emoji":
        file = f"{file.removesuffix('_3d.png').replace('_', ' ').capitalize()}/3D/{file}"
    if source == "retail":
        file = file.replace("-", "/")
    return f"https://raw.githubusercontent.com/{FOLDERS[source]}/{quote(file)}"


def main() -> None:
    for source, name in (sticker.split("/") for sticker in read_labels()):
        if source in ("home", "street"):
            continue
        for file in [f"{name}/model.obj", f"{name}/texture.png"] if source == "scan" else [name]:
            path = (SCANS if source == "scan" else PICTURES / source) / file
            if not path.exists():
                path.parent.mkdir(parents=True, exist_ok=True)
                urlretrieve(_address(source, file), path)


if __name__ == "__main__":
    main()
