botanical: Pisum sativum
family: Fabaceae
group: vegetable
life: annual
part: fruit
sun: full
frost: hardy
waterEveryDays: 4
harvest:
  days: 65
  from: sowing
soilPh: [6.0, 7.0]
spacingCm: 5
depthCm: 4
weeks:
  sow: [-6, 4]
autumnWeeks: [-4, 0]
repeatEveryDays: 21
problems: [powdery-mildew, ascochyta-blight, weevils, aphids, birds]
text:
  en:
    name: Pea
    synonyms: [Garden pea, Mangetout, Sugar snap]
    care: Push in twiggy sticks before the tendrils need them and water well once the flowers open. Pick from the bottom up, often, because sugar turns to starch in pods left hanging.
    sowing: Sow in a broad drill in cool weather and net against birds; round-seeded kinds are the ones to overwinter.
    soil: Cool, moist and limed if sour, with no extra nitrogen.
  es:
    name: Guisante
    synonyms: [Arveja, Chícharo, Tirabeque]
    care: Clava ramas antes de que los zarcillos las busquen y riega bien al abrirse las flores. Recoge a menudo, de abajo arriba, porque en la mata el azúcar se vuelve almidón.
    sowing: Siembra en surco ancho con tiempo fresco y protege de los pájaros; los de grano liso aguantan el invierno.
    soil: Fresco, húmedo, encalado si es ácido y sin nitrógeno añadido.
  fr:
    name: Petit pois
    synonyms: [Pois, Pois mange-tout]
    care: Plantez les rames avant que les vrilles les cherchent et arrosez bien à la floraison. Cueillez souvent, de bas en haut, car le sucre se change en amidon dans les cosses oubliées.
    sowing: Semez en large sillon par temps frais, sous filet; seuls les grains ronds passent bien l'hiver.
    soil: Frais, chaulé s'il est acide, et sans apport d'azote.
  de:
    name: Erbse
    synonyms: [Markerbse, Zuckerschote, Kefe]
    care: Reisig stecken, bevor die Ranken Halt suchen, und ab der Blüte gut wässern. Oft und von unten nach oben pflücken, denn in hängenden Hülsen wird Zucker zu Stärke.
    sowing: Bei kühlem Wetter in breite Rillen säen und vor Vögeln schützen; zum Überwintern eignen sich glattsamige Sorten.
    soil: Kühl und frisch, bei Säure gekalkt, ohne zusätzlichen Stickstoff.
  pt:
    name: Ervilha
    synonyms: [Ervilha-torta, Ervilha-de-quebrar]
    care: Finque galhos antes que as gavinhas os procurem e regue bem quando as flores abrirem. Colha sempre, de baixo para cima, porque o açúcar vira amido nas vagens esquecidas.
    sowing: Semeie em sulco largo com tempo fresco e proteja dos pássaros; as de grão liso aguentam melhor o inverno.
    soil: Fresco, úmido, com calagem se for ácido e sem nitrogênio extra.
  it:
    name: Pisello
    synonyms: [Taccola]
    care: Pianta le frasche prima che i viticci le cerchino e bagna bene in fioritura. Raccogli spesso, dal basso in alto, perché nei baccelli dimenticati lo zucchero diventa amido.
    sowing: Semina in un solco largo col fresco e proteggi dagli uccelli; per svernare scegli varietà a seme liscio.
    soil: Fresco, calcitato se acido e senza aggiunta di azoto.
  tr:
    name: Bezelye
    synonyms: [Araka, Sultani bezelye]
    care: Sülükler tutunacak yer aramadan çalı dikin ve çiçek açınca iyi sulayın. Aşağıdan yukarıya sık sık toplayın; dalda bekleyen baklada şeker nişastaya döner.
    sowing: Serin havada geniş çiziye ekip kuşlara karşı ağ gerin; kışlatmak için düz taneli çeşitleri seçin.
    soil: Serin, nemli, asitliyse kireçlenmiş toprak; ayrıca azot istemez.
  ar:
    name: بازلاء
    synonyms: [بسلة, جلبانة, بازيلا]
    care: اغرز عيدانًا متفرعة قبل أن تطلبها المحاليق، واروِ جيدًا عند الإزهار. اقطف مرارًا من الأسفل إلى الأعلى، فالسكر يتحول نشًا في القرون المتروكة.
    sowing: ابذر في خط عريض والجو بارد واحمِها من الطيور، والأصناف الملساء البذور أصلح للشتاء.
    soil: تربة باردة رطبة يضاف إليها الجير إن كانت حامضية، بلا نيتروجين زائد.
