text:
  en:
    name: Mastitis
    signs: Part of the udder turns hot, hard or painful and the milk is clotted or watery.
    vet: Ring the same day and discard the milk; fever, collapse or a cold blue udder is an emergency.
  es:
    name: Mastitis
    signs: Parte de la ubre está caliente, dura o dolorida y la leche sale con grumos o aguada.
    vet: Avisa el mismo día y desecha la leche; fiebre, postración o una ubre fría y azulada son una urgencia.
  fr:
    name: Mammite
    signs: Un quartier devient chaud, dur ou douloureux et le lait est grumeleux ou aqueux.
    vet: Appelez dans la journée et jetez le lait ; fièvre, prostration ou mamelle froide et bleue sont une urgence.
  de:
    name: Euterentzündung
    signs: Ein Teil des Euters wird heiß, hart oder schmerzhaft, die Milch flockig oder wässrig.
    vet: Am selben Tag anrufen und die Milch verwerfen; Fieber, Festliegen oder ein kaltes blaues Euter sind ein Notfall.
  pt:
    name: Mastite
    signs: Parte do úbere fica quente, dura ou dolorida e o leite sai com grumos ou aguado.
    vet: Ligue no mesmo dia e descarte o leite; febre, prostração ou úbere frio e azulado é emergência.
  it:
    name: Mastite
    signs: Parte della mammella è calda, dura o dolente e il latte ha fiocchi o è acquoso.
    vet: Chiama in giornata e scarta il latte; febbre, collasso o mammella fredda e bluastra sono un’emergenza.
  tr:
    name: Meme iltihabı
    signs: Memenin bir bölümü ısınır, sertleşir veya ağrır; süt pıhtılı ya da sulu gelir.
    vet: Aynı gün arayın ve sütü dökün; ateş, çökme veya soğuk, morarmış meme acildir.
  ar:
    name: التهاب الضرع
    signs: يسخن جزء من الضرع أو يتصلب أو يؤلم، ويخرج الحليب متخثرًا أو مائيًا.
    vet: اتصل في اليوم نفسه وتخلص من الحليب، أما الحمى أو الانهيار أو برودة الضرع وزرقته فحالة طارئة.
