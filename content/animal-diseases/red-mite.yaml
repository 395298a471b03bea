text:
  en:
    name: Red mite
    signs: Birds avoid the coop, grow pale and lay less, while grey or red specks cluster in cracks by day.
    vet: Pale, weak birds, sitting hens above all, need a vet within a day; the mites also bite people.
  es:
    name: Ácaro rojo
    signs: Las aves rehúyen el gallinero, palidecen y ponen menos, y de día hay puntitos grises o rojos en las grietas.
    vet: Las aves pálidas y débiles, sobre todo cluecas, necesitan veterinario en un día; el ácaro también pica a las personas.
  fr:
    name: Pou rouge
    signs: Les poules fuient le poulailler, pâlissent et pondent moins, et des points gris ou rouges s’amassent le jour dans les fentes.
    vet: Un oiseau pâle et faible, surtout une poule qui couve, doit être vu sous un jour ; ces acariens piquent aussi l’homme.
  de:
    name: Rote Vogelmilbe
    signs: Die Tiere meiden den Stall, werden blass und legen weniger, tagsüber sitzen graue oder rote Pünktchen in Ritzen.
    vet: Blasse, schwache Tiere, besonders Glucken, binnen eines Tages vorstellen; die Milben stechen auch Menschen.
  pt:
    name: Ácaro-vermelho
    signs: As aves evitam o galinheiro, empalidecem e põem menos, e de dia há pontinhos cinza ou vermelhos nas frestas.
    vet: Aves pálidas e fracas, sobretudo chocas, precisam de veterinário em um dia; o ácaro também pica pessoas.
  it:
    name: Acaro rosso
    signs: Le galline evitano il pollaio, impallidiscono e depongono meno, e di giorno puntini grigi o rossi si annidano nelle fessure.
    vet: Animali pallidi e deboli, specie le chiocce, vanno visitati entro un giorno; l’acaro punge anche l’uomo.
  tr:
    name: Kırmızı tavuk akarı
    signs: Kanatlılar kümese girmez, solar ve az yumurtlar; gündüz çatlaklarda gri ya da kırmızı noktalar kümelenir.
    vet: Solgun, halsiz hayvanları, özellikle gurkları bir gün içinde veterinere gösterin; akar insanı da ısırır.
  ar:
    name: الفاش الأحمر
    signs: تتجنب الطيور القنّ وتشحب ويقل بيضها، وتتجمع نهارًا نقاط رمادية أو حمراء في الشقوق.
    vet: الطيور الشاحبة الضعيفة ولا سيما الراقدة تحتاج البيطري خلال يوم، والفاش يلدغ الإنسان أيضًا.
