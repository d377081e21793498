/** SVG paths on a 200 × 200 canvas. Each package stands on y = 182, centred on x = 100. */
export interface PackageShape {
  /** Matches the lower-case categories and names of products that are sold in this package. */
  keywords: RegExp;
  body: string;
  /** The lid, cap or seal. */
  closure: string;
  labelCenterY: number;
  labelWidth: number;
}

const TUBE: PackageShape = {
  keywords: /hand.cream|face.cream|toothpaste|deodorant|sunscreen/,
  body: 'M62 26H138C136 76 128 122 120 156H80C72 122 64 76 62 26Z',
  closure:
    'M61 18H139V28H61Z M78 154H122V177Q122 182 117 182H83Q78 182 78 177Z',
  labelCenterY: 82,
  labelWidth: 52,
};

const PUMP_BOTTLE: PackageShape = {
  keywords: /shampoo|shower|douche|lotion|corporal|liquid.soap/,
  body: 'M88 54H112Q134 58 134 82V172Q134 182 124 182H76Q66 182 66 172V82Q66 58 88 54Z',
  closure:
    'M88 56V40H96V29H84L70 33L68 26L84 18H110Q114 18 114 22V29H104V40H112V56Z',
  labelCenterY: 124,
  labelWidth: 56,
};

const JAR: PackageShape = {
  keywords: /sweet-spreads|nut.butter|jams|honey|mustard|mayonnaise|pickle/,
  body: 'M62 58H138Q152 68 152 88V164Q152 182 134 182H66Q48 182 48 164V88Q48 68 62 58Z',
  closure: 'M62 34H138Q144 34 144 40V61H56V40Q56 34 62 34Z',
  labelCenterY: 122,
  labelWidth: 88,
};

const CARTON: PackageShape = {
  keywords: /:milks|milk-substitutes|juices|broths|soups/,
  body: 'M70 30H130L138 56V182H62V56Z',
  closure: 'M70 18H130V30L138 56H62L70 30Z',
  labelCenterY: 118,
  labelWidth: 64,
};

const BOTTLE: PackageShape = {
  keywords: /:beverages(?!-)|waters|sodas|oils|vinegars|sauces/,
  body: 'M90 28H110C110 56 130 58 130 86V172Q130 182 120 182H80Q70 182 70 172V86C70 58 90 56 90 28Z',
  closure: 'M91 16H109Q112 16 112 19V31H88V19Q88 16 91 16Z',
  labelCenterY: 124,
  labelWidth: 50,
};

const TUB: PackageShape = {
  keywords: /dairies|yogurt|ice-cream|noodles|canned/,
  body: 'M42 76H158L147 174Q146 182 138 182H62Q54 182 53 174Z',
  closure: 'M41 62H159Q164 62 164 67V78H36V67Q36 62 41 62Z',
  labelCenterY: 128,
  labelWidth: 84,
};

const BAG: PackageShape = {
  keywords: /crisps|chips|candies|:nuts|breads|pastas|meats|mueslis|rolled/,
  body: 'M50 32H150C144 60 158 120 150 172H50C42 120 56 60 50 32Z',
  closure: 'M47 22H153L151 34H49Z M49 170H151L153 182H47Z',
  labelCenterY: 104,
  labelWidth: 84,
};

const BOX: PackageShape = {
  keywords: /cereals|biscuits|chocolates/,
  body: 'M48 36H152V179Q152 182 149 182H51Q48 182 48 179Z',
  closure: 'M58 24H142L152 37H48Z',
  labelCenterY: 106,
  labelWidth: 88,
};

const SHAPES_BY_PRIORITY = [
  TUBE,
  PUMP_BOTTLE,
  JAR,
  CARTON,
  BOTTLE,
  TUB,
  BAG,
  BOX,
];

export function selectPackageShape(
  productText: string,
  isCosmetic: boolean,
): PackageShape {
  const shape = SHAPES_BY_PRIORITY.find(({ keywords }) =>
    keywords.test(productText),
  );
  return shape ?? (isCosmetic ? TUBE : BOX);
}
