botanical: Trifolium pratense
family: Fabaceae
group: fodder
life: perennial
part: leaf
sun: full
frost: hardy
harvest: { days: 90, from: sowing }
soilPh: [6.0, 7.0]
depthCm: 1
weeks:
  sow: [-6, 3]
autumnWeeks: [-10, -6]
problems: [white-mould, powdery-mildew, weevils, anthracnose]
text:
  en:
    name: Red clover
    synonyms: [Meadow clover]
    care: Expect two or three good years, cutting at early bloom for silage or hay. It regrows from a crown at the surface, so avoid scalping it or letting hooves trample it in winter.
    sowing: Undersow in a spring cereal or mix with grass, and leave five years between stands to prevent clover sickness.
    soil: Moist, fairly heavy loam; it accepts wetter and sourer land than lucerne.
    toxic: It bloats ruminants, its oestrogens lower the fertility of ewes around mating, and mould-infected plants make horses slobber.
  es:
    name: Trébol rojo
    synonyms: [Trébol violeta, Trébol de prado]
    care: Da dos o tres años buenos si se siega al inicio de la floración para ensilar o henificar. Rebrota de una corona superficial, así que evita el corte a ras y el pisoteo invernal.
    sowing: Siémbralo bajo un cereal de primavera o con gramíneas, y deja cinco años entre cultivos para no cansar la tierra.
    soil: Franco, fresco y algo pesado; admite más humedad y acidez que la alfalfa.
    toxic: Timpaniza a los rumiantes, sus estrógenos bajan la fertilidad de las ovejas en la monta y, enmohecido, hace babear a los caballos.
  fr:
    name: Trèfle violet
    synonyms: [Trèfle des prés, Trèfle rouge]
    care: Comptez deux ou trois bonnes années, en fauchant en début de floraison pour l'ensilage ou le foin. Il repart d'un collet en surface, évitez donc coupe rase et piétinement hivernal.
    sowing: Semez sous une céréale de printemps ou avec des graminées, et espacez de cinq ans pour ne pas fatiguer le sol.
    soil: Frais et assez lourd ; il accepte plus d'humidité et d'acidité que la luzerne.
    toxic: Il météorise les ruminants, ses œstrogènes réduisent la fertilité des brebis à la lutte et, moisi, il fait baver les chevaux.
  de:
    name: Rotklee
    synonyms: [Wiesenklee]
    care: Er bringt zwei bis drei gute Jahre, bei Blühbeginn für Silage oder Heu geschnitten. Da er aus dem Wurzelkopf austreibt, nicht zu tief mähen und im Winter nicht zertreten lassen.
    sowing: Als Untersaat in Sommergetreide oder als Kleegras säen und gegen Kleemüdigkeit fünf Jahre Pause einhalten.
    soil: Frischer, eher schwerer Lehm; er verträgt mehr Nässe und Säure als Luzerne.
    toxic: Er bläht Wiederkäuer, seine Östrogene mindern zur Deckzeit die Fruchtbarkeit der Schafe, und verpilzte Pflanzen lassen Pferde speicheln.
  pt:
    name: Trevo-vermelho
    synonyms: [Trevo-violeta, Trevo-dos-prados]
    care: Rende dois ou três bons anos, cortado no início da florada para silagem ou feno. Rebrota de uma coroa à superfície, por isso evite corte rente e pisoteio no inverno.
    sowing: Semeie sob um cereal ou com gramíneas, e deixe cinco anos entre cultivos para não cansar a terra.
    soil: Franco, fresco e algo pesado; aceita mais umidade e acidez que a alfafa.
    toxic: Causa timpanismo em ruminantes, seus estrógenos reduzem a fertilidade das ovelhas na monta e, com fungo, faz os cavalos babarem.
  it:
    name: Trifoglio pratense
    synonyms: [Trifoglio violetto, Trifoglio rosso]
    care: Dà due o tre buone annate, falciato a inizio fioritura per insilato o fieno. Ricaccia da una corona superficiale, quindi evitare tagli rasi e calpestio invernale.
    sowing: Traseminare in un cereale o consociare a graminacee, lasciando cinque anni tra due impianti contro la stanchezza del terreno.
    soil: Fresco e piuttosto pesante; accetta più umidità e acidità della medica.
    toxic: Gonfia i ruminanti, i suoi estrogeni riducono la fertilità delle pecore alla monta e, se ammuffito, fa sbavare i cavalli.
  tr:
    name: Çayır üçgülü
    synonyms: [Kırmızı üçgül]
    care: Silaj ya da kuru ot için çiçek başında biçilirse iki üç yıl iyi verir. Yüzeydeki kök tacından sürdüğü için dipten biçmeyin, kışın çiğnetmeyin.
    sowing: Yazlık tahılın altına ya da çimle karışık ekin; toprak yorulmasın diye beş yıl ara verin.
    soil: Nemli, ağırca tın ister; yoncadan daha ıslak ve asitli toprağa katlanır.
    toxic: Geviş getirenleri şişirir, östrojenleri koç katımında koyunun döl verimini düşürür; küflüsü atlarda salya akıtır.
  ar:
    name: نفل أحمر
    synonyms: [برسيم أحمر, نفل المروج]
    care: يعطي سنتين أو ثلاثًا جيدة إذا حُشّ أول الإزهار للسيلاج أو الدريس. يتجدد من تاج عند سطح الأرض، فتجنب الحش الجائر ودوس الحيوانات شتاءً.
    sowing: ازرعه تحت محصول حبوب ربيعي أو مع النجيليات، واترك خمس سنوات بين الزرعتين كي لا تُجهد الأرض.
    soil: طميية رطبة ثقيلة نوعًا، ويقبل من البلل والحموضة أكثر من الفصة.
    toxic: ينفخ المجترات، وإستروجيناته تخفض خصوبة النعاج وقت التلقيح، والمصاب منه بالعفن يسيل لعاب الخيل.
