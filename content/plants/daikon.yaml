botanical: Raphanus sativus var. longipinnatus
family: Brassicaceae
group: vegetable
life: annual
part: root
sun: full
frost: halfHardy
waterEveryDays: 3
harvest:
  days: 60
  from: sowing
soilPh: [6.0, 7.0]
spacingCm: 15
depthCm: 1
weeks:
  sow: [12, 18]
autumnWeeks: [-10, -7]
problems: [flea-beetles, cabbage-root-fly, bolting, clubroot, soft-rot]
text:
  en:
    name: Daikon
    synonyms: [Mooli, White radish]
    care: The root shoulders well out of the ground, so earth it up and harvest before hard frost. Loosen alongside with a fork first, because a straight pull snaps it in two.
    sowing: Sow in place once the days are shortening; spring sowings mostly run to flower instead.
    soil: Worked two spades deep and free of clods, for long, straight roots.
    toxic: As the main grazing it can cause nitrate poisoning, bloat and anaemia in cattle and sheep.
  es:
    name: Rábano daikon
    synonyms: [Rábano blanco, Rábano japonés]
    care: La raíz asoma mucho, así que apórcala y cosecha antes de las heladas fuertes. Afloja primero al lado con la horca, porque de un tirón se parte en dos.
    sowing: Siembra de asiento cuando acorten los días; en primavera casi siempre se sube a flor.
    soil: Cavado muy hondo y sin terrones, para raíces largas y rectas.
    toxic: Como pasto principal puede causar intoxicación por nitratos, timpanismo y anemia en vacas y ovejas.
  fr:
    name: Daïkon
    synonyms: [Radis blanc, Radis japonais]
    care: La racine sort largement de terre; buttez-la et récoltez avant les fortes gelées. Soulevez d'abord à la fourche, car elle casse en deux si l'on tire dessus.
    sowing: Semez en place quand les jours raccourcissent; au printemps, il monte presque toujours en fleur.
    soil: Travaillé sur deux fers de bêche et sans mottes, pour des racines droites.
    toxic: Pâturé seul, il peut causer intoxication aux nitrates, météorisation et anémie chez les bovins et moutons.
  de:
    name: Daikon
    synonyms: [Weißer Rettich, Radi, Japanischer Rettich, Winterrettich]
    care: Die Rübe schiebt sich weit aus der Erde, daher anhäufeln und vor strengem Frost ernten. Erst mit der Grabegabel lockern, denn beim bloßen Ziehen bricht sie entzwei.
    sowing: Direkt säen, wenn die Tage kürzer werden; Frühjahrssaaten gehen meist in Blüte.
    soil: Zwei Spaten tief gelockert und ohne Klumpen, für lange, gerade Rüben.
    toxic: Als Hauptweide kann er bei Rindern und Schafen Nitratvergiftung, Blähsucht und Blutarmut auslösen.
  pt:
    name: Daikon
    synonyms: [Nabo-japonês, Rabanete-branco, Rábano]
    care: A raiz sobe bastante para fora da terra, então faça amontoa e colha antes das geadas fortes. Solte primeiro com o garfo, porque num puxão ela se parte ao meio.
    sowing: Semeie direto quando os dias encurtarem; na primavera quase sempre vai a flor.
    soil: Cavado bem fundo e sem torrões, para raízes longas e retas.
    toxic: Como pasto principal pode causar intoxicação por nitrato, timpanismo e anemia em bovinos e ovelhas.
  it:
    name: Daikon
    synonyms: [Ravanello bianco, Ravanello giapponese]
    care: La radice sporge molto dal suolo, quindi rincalzala e raccogli prima dei geli forti. Smuovi prima con la forca, perché tirandola si spezza in due.
    sowing: Semina a dimora quando le giornate si accorciano; in primavera va quasi sempre a fiore.
    soil: Lavorato a doppia vangatura e senza zolle, per radici lunghe e dritte.
    toxic: Come pascolo principale può causare intossicazione da nitrati, meteorismo e anemia in bovini e pecore.
  tr:
    name: Japon turpu
    synonyms: [Daikon, Beyaz turp]
    care: Kök topraktan epey dışarı çıkar; boğazını doldurun ve sert donlardan önce hasat edin. Önce yanını dirgenle gevşetin, çünkü doğrudan çekince ortadan kırılır.
    sowing: Günler kısalmaya başlayınca yerine ekin; ilkbahar ekimleri çoğunlukla çiçeğe kalkar.
    soil: Uzun, düzgün kök için iki bel derinliğinde işlenmiş keseksiz toprak.
    toxic: Ana otlak olarak kullanılırsa sığır ve koyunlarda nitrat zehirlenmesi, şişkinlik ve kansızlık yapabilir.
  ar:
    name: فجل أبيض
    synonyms: [دايكون, فجل ياباني]
    care: يبرز جذره كثيرًا فوق الأرض، فاردمه واحصده قبل الصقيع الشديد. خلخل التربة بجانبه بالشوكة أولًا، لأن الشدّ المباشر يكسره نصفين.
    sowing: ابذره في مكانه حين يأخذ النهار في القصر، فزراعة الربيع تتجه غالبًا إلى الإزهار.
    soil: تربة محروثة عميقًا خالية من الكتل لتطول الجذور وتستقيم.
    toxic: إذا كان المرعى الأساسي فقد يسبب التسمم بالنترات والنفاخ وفقر الدم للأبقار والأغنام.
