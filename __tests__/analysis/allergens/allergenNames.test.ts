import { readAlerts } from '../../support/analyzeText';

describe('allergen names', () => {
  it.each([
    ['Rice, ghee, paneer, spices.', ['milk']],
    ['Freekeh, edamame, filberts.', ['gluten', 'nuts', 'soy']],
    ['Scampi, calamari, pollock, lemon.', ['crustaceans', 'fish', 'molluscs']],
    [
      'Ajonjolí, cacahuate, nuez de la India, pepitas.',
      ['nuts', 'peanuts', 'sesame'],
    ],
    [
      'Pulpo, gambas, merluza, aceite de oliva.',
      ['crustaceans', 'fish', 'molluscs'],
    ],
    ['Altramuces, agua, sal.', ['lupin']],
    [
      'Noix de Saint-Jacques, beurre, échalotes, vin blanc.',
      ['milk', 'molluscs'],
    ],
    ['Moules, eau, sel.', ['molluscs']],
    ['Petit épeautre, lactosérum, céleri-rave.', ['celery', 'gluten', 'milk']],
    [
      'Grünkern, Schmand, Miesmuscheln, Nordseekrabben.',
      ['crustaceans', 'gluten', 'milk', 'molluscs'],
    ],
    ['Alaska-Seelachs, Paniermehl, Rapsöl.', ['fish', 'gluten']],
    ['Farro perlato, pinoli, ricotta, albume.', ['eggs', 'gluten', 'milk']],
    ['Polpo, seppie, gamberi, olio.', ['crustaceans', 'molluscs']],
    ['Alici, olio di girasole, sale.', ['fish']],
    ['Polvo, azeite, alho, sal.', ['molluscs']],
    ['Lulas, camarão, amêijoas, coentros.', ['crustaceans', 'molluscs']],
    ['Castanha-do-pará, castanha de caju, gergelim.', ['nuts', 'sesame']],
    ['Bulgur, parsley, tahina, lemon juice.', ['gluten', 'sesame']],
    ['Spelt flakes, quark, albumen.', ['eggs', 'gluten', 'milk']],
    ['Rice, tamari, miso, bonito flakes.', ['fish', 'soy']],
    ['Marzipan, sugar, langoustine.', ['crustaceans', 'nuts']],
    ['Malt vinegar, celeriac, whelks.', ['celery', 'gluten', 'molluscs']],
    ['Sémola de espelta, cuajada, yema, azúcar.', ['eggs', 'gluten', 'milk']],
    ['Bonito del norte, aceite de oliva, sal.', ['fish']],
    [
      'Rape, almejas, langostinos, apio.',
      ['celery', 'crustaceans', 'fish', 'molluscs'],
    ],
    ['Boquerones, vinagre, ajo.', ['fish']],
    [
      "Colin d'Alaska, chapelure, moutarde de Dijon.",
      ['fish', 'gluten', 'mustard'],
    ],
    ['Lieu noir, encornets, écrevisses.', ['crustaceans', 'fish', 'molluscs']],
    ['Comté, pommes de terre, cerneaux de noix.', ['milk', 'nuts']],
    [
      'Pignons de pin, pistaches, cacahuètes, graines de lupin.',
      ['lupin', 'nuts', 'peanuts'],
    ],
    ['Matjesfilet, Crème fraîche, Eigelb.', ['eggs', 'fish', 'milk']],
    [
      'Roggenschrot, Gerstenmalz, Sesamsaat, Lupinenmehl.',
      ['gluten', 'lupin', 'sesame'],
    ],
    [
      'Tintenfischringe, Flusskrebsschwänze, Knollensellerie.',
      ['celery', 'crustaceans', 'molluscs'],
    ],
    ['Paranusskerne, Pekannüsse, Rosinen.', ['nuts']],
    [
      'Tonno, mozzarella di bufala, orzo, noci.',
      ['fish', 'gluten', 'milk', 'nuts'],
    ],
    ['Lupini, acqua, sale.', ['lupin']],
    ['Parmigiano Reggiano, anacardi, basilico.', ['milk', 'nuts']],
    ['Totani, mazzancolle, tuorlo.', ['crustaceans', 'eggs', 'molluscs']],
    [
      'Sardinha, mexilhões, aipo, mostarda.',
      ['celery', 'fish', 'molluscs', 'mustard'],
    ],
    ['Requeijão, gemas, centeio, avelãs.', ['eggs', 'gluten', 'milk', 'nuts']],
    ['Choco, azeite, sal.', ['molluscs']],
  ])('finds a food by its own name: %s', (text, expected) => {
    expect(readAlerts(text).contains).toEqual(expected);
  });

  it.each([
    ['Wine vinegar, antioxidant: potassium metabisulphite.', ['sulphites']],
    ['Abricots secs, conservateur : anhydride sulfureux.', ['sulphites']],
    ['Kartoffeln, Antioxidationsmittel: Natriumdisulfit.', ['sulphites']],
    ['Coco ralado, conservador INS 223.', ['sulphites']],
    ['Latte, sale, caglio, conservante: lisozima.', ['eggs', 'milk']],
    ['Grapes, sulphur dioxide.', ['sulphites']],
    ['Jus de citron, conservateur : E 224.', ['sulphites']],
    [
      'Getrocknete Aprikosen, Konservierungsstoff: Schwefeldioxid.',
      ['sulphites'],
    ],
    ['Patata, antioxidante: metabisulfito sódico.', ['sulphites']],
    [
      'Prawns, salt, preservative: sodium hydrogen sulphite.',
      ['crustaceans', 'sulphites'],
    ],
    ['Water, colour (sulphite ammonia caramel).', []],
    ['Vinho, conservante: metabissulfito de potássio.', ['sulphites']],
  ])('finds the allergen of an additive: %s', (text, expected) => {
    expect(readAlerts(text).contains).toEqual(expected);
  });

  it.each([
    ['Lait demi-écrémé sans lactose, lactase.', ['milk']],
    ['Latte senza lattosio, fermenti.', ['milk']],
    ['Leite zero lactose, enzima lactase.', ['milk']],
    ['Lactose free cream, sugar.', ['milk']],
    ['Crème sans lactose, sucre.', ['milk']],
    ['Queso sin lactosa, sal.', ['milk']],
    ['Laktosefreier Joghurt, Zucker.', ['milk']],
    ['Yaourt délactosé, fraises.', ['milk']],
    ['Iogurte sem lactose, morango.', ['milk']],
    ['Milk (lactose free), sugar.', ['milk']],
  ])('treats lactose-free dairy as milk: %s', (text, expected) => {
    expect(readAlerts(text).contains).toEqual(expected);
  });

  it('finds a short fish name beside a loanword', () => {
    expect(readAlerts('Cod, chorizo').contains).toEqual(['fish']);
  });

  it('finds a short fish name under a wrong language code', () => {
    expect(readAlerts('Cod', { ingredientsLanguage: 'fr' }).contains).toEqual([
      'fish',
    ]);
  });

  it.each([
    ['Leeks, potatoes, Comté, nutmeg.', ['milk']],
    ['Tomatoes, bocconcini, basil.', ['milk']],
    ['Courgette, tempura, salt.', ['gluten']],
    ['Épinards, chèvre, sel.', ['milk']],
    ['Açúcar, paçoca, sal.', ['peanuts']],
    ['Olio, colatura, aglio.', ['fish']],
    ['Patate, bitto, pizzoccheri.', ['gluten', 'milk']],
    ['Ventresca, aceite de oliva.', ['fish']],
  ])('reads the name of a cheese or dish: %s', (text, expected) => {
    expect(readAlerts(text).contains).toEqual(expected);
  });

  it.each([
    ['Sugar, cream (vanilla), salt.', ['milk']],
    ['Pasta (spinach), salt.', ['gluten']],
    ['Mayonnaise (with olive oil), potatoes.', ['eggs']],
    ['Flour (with added vitamins and enzymes), water.', ['gluten']],
  ])(
    'does not take a qualifier in brackets for a sublist: %s',
    (text, expected) => {
      expect(readAlerts(text).contains).toEqual(expected);
    },
  );

  it.each([
    ['Sugar, cocoa, butter.', ['milk']],
    ['Sugar, salt, water\nRice\nMilk', ['milk']],
    ['Sugar, hazelnut milk chocolate.', ['milk', 'nuts']],
    ['Haselnussjoghurt, Zucker.', ['milk', 'nuts']],
    ['Yogur de coco, azúcar.', ['milk']],
  ])('keeps dairy that stands beside a plant name: %j', (text, expected) => {
    expect(readAlerts(text).contains).toEqual(expected);
  });

  it.each([
    ['Agua, filete de dorada, sal.', ['fish']],
    ['Eau, chair de coques, sel.', ['molluscs']],
    ['Flour blend, water, salt.', ['gluten']],
    ['Zucker, Haselnuss-Milchcreme.', ['milk', 'nuts']],
    ['Zucker, Butter-Nuss-Gebäck.', ['gluten', 'milk', 'nuts']],
  ])(
    'keeps an allergen that only resembles an exception: %s',
    (text, expected) => {
      expect(readAlerts(text).contains).toEqual(expected);
    },
  );

  it.each([
    ['sugar peanuts milk cocoa salt', ['milk']],
    ['Sugar, almond cream cheese filling.', ['milk']],
    ['Sucre, compote pomme noisette.', ['nuts']],
    ['Pasta, pomodoro, sale.', ['gluten']],
  ])('reports an ambiguous phrase as may contain: %s', (text, expected) => {
    expect(readAlerts(text).mayContain).toEqual(expected);
  });
});
