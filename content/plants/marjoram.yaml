botanical: Origanum majorana
family: Lamiaceae
group: herb
life: annual
part: leaf
sun: full
frost: tender
waterEveryDays: 4
harvest:
  days: 75
  from: sowing
soilPh: [6.5, 7.8]
spacingCm: 20
depthCm: 0.2
weeks:
  startIndoors: [-8, -6]
  plantOut: [1, 5]
problems: [damping-off, root-rot, aphids]
text:
  en:
    name: Marjoram
    synonyms: [Sweet marjoram]
    care: Cut when the knot-like buds show, leaving a hand of stem to regrow. Unlike oregano, it lasts the winter only where that is mild.
    sowing: The tiny seedlings are slow and easily smothered, so start them under cover.
    soil: Warm, crumbly and chalky, with a little compost.
  es:
    name: Mejorana
    synonyms: [Mayorana]
    care: Corta cuando asomen sus botones en forma de nudo y deja un palmo para que rebrote. A diferencia del orégano, solo pasa los inviernos suaves.
    sowing: Sus plántulas diminutas son lentas y se ahogan entre hierbas; empieza a cubierto.
    soil: Cálido, mullido y calizo, con algo de compost.
  fr:
    name: Marjolaine
    synonyms: [Marjolaine à coquilles]
    care: Coupez quand paraissent ses boutons en coquille, en laissant une main de tige pour la repousse. Contrairement à l'origan, elle ne passe que les hivers doux.
    sowing: Ses plantules minuscules sont lentes et vite étouffées ; démarrez sous abri.
    soil: Chaud, friable et calcaire, avec un peu de compost.
  de:
    name: Majoran
    synonyms: [Wurstkraut]
    care: Schneiden, wenn die knotigen Knospen erscheinen, und eine Handbreit für den Neuaustrieb lassen. Anders als Oregano übersteht er nur milde Winter.
    sowing: Die winzigen Sämlinge wachsen langsam und ersticken leicht, daher geschützt vorziehen.
    soil: Warm, krümelig und kalkhaltig, mit etwas Kompost.
  pt:
    name: Manjerona
    synonyms: []
    care: Corte quando surgirem os botões em forma de nó, deixando um palmo para rebrotar. Ao contrário do orégano, só atravessa invernos amenos.
    sowing: As mudinhas são lentas e o mato as abafa; comece em local protegido.
    soil: Quente, solto e calcário, com um pouco de composto.
  it:
    name: Maggiorana
    synonyms: [Persa]
    care: Taglia quando compaiono i bocci a nodino, lasciando un palmo per il ricaccio. A differenza dell'origano supera solo gli inverni miti.
    sowing: Le piantine minuscole sono lente e si soffocano facilmente; parti al coperto.
    soil: Caldo, friabile e calcareo, con un po' di compost.
  tr:
    name: Mercanköşk
    synonyms: []
    care: Düğüm biçimli tomurcuklar görününce, yeniden sürmesi için bir karış bırakarak kesin. Keklik otunun tersine yalnızca ılık kışları atlatır.
    sowing: Minik fideleri yavaş büyür ve kolayca boğulur; örtü altında başlatın.
    soil: Ilık, ufalanan, kireçli ve biraz kompostlu toprak.
  ar:
    name: مردقوش
    synonyms: [بردقوش, مرددوش]
    care: يُقص عند ظهور براعمه الشبيهة بالعقد مع ترك شبر لينمو ثانية. وخلافًا للأوريغانو لا يجتاز إلا الشتاء المعتدل.
    sowing: بادراته الدقيقة بطيئة تخنقها الأعشاب بسهولة، فتُبدأ تحت غطاء.
    soil: تربة دافئة هشة كلسية مع قليل من السماد العضوي.
