text:
  en:
    name: Blackhead
    signs: Turkeys droop their wings and pass sulphur-yellow droppings; despite the name, the head seldom darkens.
    vet: Yellow droppings warrant a call the same day, as most of a flock can be lost within two weeks.
  es:
    name: Histomoniasis
    signs: Los pavos dejan caer las alas y tienen heces amarillo azufre; aunque la llamen cabeza negra, rara vez se oscurece.
    vet: Las heces amarillas justifican llamar ese día, pues puede perderse casi todo el lote en dos semanas.
  fr:
    name: Histomonose
    signs: Les dindes ont les ailes tombantes et des fientes jaune soufre ; la tête noircit rarement.
    vet: Des fientes jaunes justifient un appel le jour même, car presque tout le lot peut mourir en deux semaines.
  de:
    name: Schwarzkopfkrankheit
    signs: Puten lassen die Flügel hängen und koten schwefelgelb; trotz des Namens dunkelt der Kopf selten.
    vet: Bei gelbem Kot am selben Tag anrufen, denn in zwei Wochen kann fast der ganze Bestand verloren sein.
  pt:
    name: Histomoníase
    signs: Os perus ficam de asas caídas e com fezes amarelo-enxofre; apesar do apelido cabeça-negra, ela raramente escurece.
    vet: Fezes amarelas justificam ligar no mesmo dia, pois quase todo o lote pode morrer em duas semanas.
  it:
    name: Istomoniasi
    signs: I tacchini tengono le ali cadenti e hanno feci giallo zolfo; la testa annerisce di rado.
    vet: Le feci gialle meritano una chiamata in giornata, perché in due settimane si può perdere quasi tutto il gruppo.
  tr:
    name: Karabaş hastalığı
    signs: Hindiler kanat düşürür ve kükürt sarısı dışkılar; adına rağmen baş nadiren kararır.
    vet: Sarı dışkıda aynı gün arayın; iki haftada sürünün çoğu ölebilir.
  ar:
    name: مرض الرأس الأسود
    signs: يرخي الرومي جناحيه ويخرج زرقًا أصفر كبريتيًا، وقلّما يسودّ الرأس رغم الاسم.
    vet: الزرق الأصفر يستوجب الاتصال في اليوم نفسه، فقد يهلك معظم القطيع في أسبوعين.
