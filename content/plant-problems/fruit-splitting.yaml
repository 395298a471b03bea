kind: disorder
text:
  en:
    name: Fruit splitting
    signs: Swelling fruits or roots crack open after heavy rain or watering that follows a dry spell.
    remedy: Keep moisture steady with mulch and regular watering, and pick nearly ripe fruit before a storm. Use split ones straight away, before mould and wasps find them.
  es:
    name: Rajado de frutos
    signs: Los frutos o raíces en engorde se agrietan tras una lluvia o un riego fuerte después de una sequía.
    remedy: Mantén la humedad estable con acolchado y riegos regulares, y recoge lo casi maduro antes de una tormenta. Aprovecha enseguida los rajados, antes de que lleguen mohos y avispas.
  fr:
    name: Éclatement des fruits
    signs: Fruits ou racines en grossissement se fendent après une forte pluie ou un gros arrosage suivant une période sèche.
    remedy: Gardez une humidité constante par paillage et arrosages réguliers, et cueillez les fruits presque mûrs avant l'orage. Consommez vite les fruits fendus, avant moisissures et guêpes.
  de:
    name: Platzen der Früchte
    signs: Wachsende Früchte oder Wurzeln reißen auf, wenn nach einer Trockenzeit starker Regen oder reichliches Gießen folgt.
    remedy: Die Feuchte mit Mulch und regelmäßigem Gießen konstant halten und fast reife Früchte vor Gewittern pflücken. Geplatzte sofort verwerten, bevor Schimmel und Wespen kommen.
  pt:
    name: Rachadura de frutos
    signs: Frutos ou raízes em crescimento racham após chuva ou rega forte que se segue a uma seca.
    remedy: Mantenha a umidade estável com cobertura morta e regas regulares, e colha os quase maduros antes de um temporal. Aproveite logo os rachados, antes do mofo e das vespas.
  it:
    name: Spaccatura dei frutti
    signs: Frutti o radici in ingrossamento si spaccano dopo forti piogge o irrigazioni che seguono un periodo secco.
    remedy: Tenere costante l'umidità con pacciamatura e irrigazioni regolari, e cogliere i frutti quasi maturi prima di un temporale. Usare subito quelli spaccati, prima di muffe e vespe.
  tr:
    name: Meyve çatlaması
    signs: İrileşen meyve ya da kökler, kurak bir dönemin ardından gelen sağanak veya bol sulamayla yarılır.
    remedy: Malç ve düzenli sulamayla nemi dengede tutun, olgunlaşmak üzere olanları fırtınadan önce toplayın. Çatlayanları küf ve eşek arısı gelmeden tüketin.
  ar:
    name: تشقق الثمار
    signs: تتشقق الثمار أو الجذور النامية بعد مطر غزير أو ري كثير يعقب فترة جفاف.
    remedy: ثبّت الرطوبة بتغطية التربة والري المنتظم، واقطف ما قارب النضج قبل العاصفة. استهلك المتشقق فورًا قبل أن يصله العفن والدبابير.
