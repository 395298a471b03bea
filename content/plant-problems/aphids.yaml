kind: pest
text:
  en:
    name: Aphids
    signs: Clusters of soft green, black or grey insects curl the shoot tips and leave sticky honeydew that draws ants.
    remedy: Rub or hose them off, ease up on nitrogen and grow flowers for ladybirds and hoverflies. Use insecticidal soap on colonies that persist.
  es:
    name: Pulgones
    signs: Colonias de insectos blandos, verdes, negros o grises, enrollan los brotes y dejan una melaza que atrae hormigas.
    remedy: Quítalos con los dedos o con agua, reduce el nitrógeno y planta flores para mariquitas y sírfidos. Si persisten, aplica jabón potásico.
  fr:
    name: Pucerons
    signs: Des colonies d'insectes mous, verts, noirs ou gris, crispent les pousses et laissent un miellat qui attire les fourmis.
    remedy: Écrasez-les ou chassez-les au jet, réduisez l'azote et semez des fleurs pour coccinelles et syrphes. Traitez les foyers tenaces au savon noir.
  de:
    name: Blattläuse
    signs: Kolonien weicher grüner, schwarzer oder grauer Insekten kräuseln die Triebspitzen und hinterlassen Honigtau, der Ameisen anlockt.
    remedy: Abstreifen oder abspritzen, weniger Stickstoff geben und Blüten für Marienkäfer und Schwebfliegen anbieten. Hartnäckige Kolonien mit Kaliseife behandeln.
  pt:
    name: Pulgões
    signs: Colônias de insetos moles, verdes, pretos ou cinzentos, enrolam os brotos e deixam uma melada que atrai formigas.
    remedy: Tire com os dedos ou jato de água, reduza o nitrogênio e plante flores para joaninhas e sirfídeos. Se persistirem, aplique sabão inseticida.
  it:
    name: Afidi
    signs: Colonie di insetti molli, verdi, neri o grigi, arricciano i germogli e lasciano una melata che attira le formiche.
    remedy: Schiacciarli o lavarli via, ridurre l'azoto e coltivare fiori per coccinelle e sirfidi. Sulle colonie ostinate usare sapone molle.
  tr:
    name: Yaprak bitleri
    signs: Yeşil, siyah ya da gri yumuşak böcek kümeleri sürgün uçlarını kıvırır ve karınca çeken yapışkan bir salgı bırakır.
    remedy: Elle ezin ya da suyla yıkayın, azotu azaltın, uğur böcekleri ve çiçek sinekleri için çiçek ekin. Geçmezse arap sabunlu su püskürtün.
  ar:
    name: المن
    signs: تجمعات من حشرات رخوة خضراء أو سوداء أو رمادية تجعّد القمم وتترك ندوة عسلية تجذب النمل.
    remedy: امسحها أو اغسلها بالماء، وقلل الآزوت، وازرع أزهارًا تجذب الدعسوقة وذباب السرفيد. رش المستعمرات العنيدة بالصابون الزراعي.
