botanical: Crocus sativus
family: Iridaceae
group: herb
life: perennial
part: flower
sun: full
frost: hardy
soilPh: [6.0, 7.5]
spacingCm: 10
depthCm: 15
autumnWeeks: [-12, -7]
problems: [rodents, root-rot, fusarium-wilt]
text:
  en:
    name: Saffron
    synonyms: [Saffron crocus]
    care: Pick the autumn flowers at dawn and pull and dry the three red stigmas the same day. Let the leaves die down naturally, keep the bed dry in summer and divide every four or five years.
    sowing: Set large corms point upwards in late summer, over wire mesh where voles are about; small ones skip a year.
    soil: Deeply loosened, chalky and sharply drained, or the dormant corms rot.
    toxic: Corms and large amounts of stigmas can poison livestock, and the lookalike autumn crocus (Colchicum) is deadly to animals and people.
  es:
    name: Azafrán
    synonyms: [Rosa del azafrán]
    care: Recoge las flores de otoño al alba, y monda y seca los tres estigmas rojos ese mismo día. Deja marchitar las hojas, no riegues en verano y divide cada cuatro o cinco años.
    sowing: Planta cormos grandes con la punta arriba a finales de verano, sobre malla si hay topillos; los pequeños tardan otro año.
    soil: Hondo, calizo y muy drenado, o los cormos se pudren en reposo.
    toxic: Los cormos y los estigmas en cantidad pueden intoxicar al ganado, y el cólquico, muy parecido, es mortal para animales y personas.
  fr:
    name: Safran
    synonyms: [Crocus à safran]
    care: Cueillez les fleurs d'automne à l'aube, puis émondez et séchez les trois stigmates rouges le jour même. Laissez faner le feuillage, gardez au sec l'été et divisez tous les quatre ou cinq ans.
    sowing: Plantez de gros cormes pointe en haut en fin d'été, sur un grillage contre les campagnols ; les petits sautent une année.
    soil: Profond, calcaire et très drainant, sinon les cormes pourrissent au repos.
    toxic: Les cormes et les stigmates en quantité peuvent intoxiquer le bétail, et le colchique, son sosie, est mortel pour bêtes et gens.
  de:
    name: Safran
    synonyms: [Safrankrokus]
    care: Die Herbstblüten frühmorgens pflücken und die drei roten Narben am selben Tag zupfen und trocknen. Das Laub einziehen lassen, im Sommer trocken halten und alle vier bis fünf Jahre teilen.
    sowing: Große Knollen im Spätsommer mit der Spitze nach oben legen, bei Wühlmäusen in Drahtkörbe; kleine blühen erst im Folgejahr.
    soil: Tief gelockert, kalkhaltig und sehr durchlässig, sonst faulen die ruhenden Knollen.
    toxic: Knollen und größere Mengen Narben können Vieh vergiften, und die ähnliche Herbstzeitlose ist für Tier und Mensch tödlich.
  pt:
    name: Açafrão
    synonyms: [Açafrão-verdadeiro]
    care: Colha as flores de outono ao amanhecer e retire e seque os três estigmas vermelhos no mesmo dia. Deixe as folhas murcharem, não regue no verão e divida a cada quatro ou cinco anos.
    sowing: Plante cormos grandes com a ponta para cima no fim do verão, sobre tela se houver roedores; os pequenos falham um ano.
    soil: Profundo, calcário e muito drenado, senão os cormos apodrecem na dormência.
    toxic: Os cormos e os estigmas em quantidade podem intoxicar o gado, e o cólquico, muito parecido, é mortal para animais e pessoas.
  it:
    name: Zafferano
    synonyms: [Croco da zafferano]
    care: Cogliere i fiori autunnali all'alba, poi sfilare ed essiccare in giornata i tre stimmi rossi. Lasciar seccare le foglie, tenere asciutto d'estate e dividere ogni quattro o cinque anni.
    sowing: Piantare bulbi grossi a punta in su a fine estate, su rete se ci sono arvicole; i piccoli saltano un anno.
    soil: Profondo, calcareo e molto drenato, altrimenti i bulbi marciscono a riposo.
    toxic: I bulbi e gli stimmi in quantità possono intossicare il bestiame, e il colchico, molto simile, è mortale per animali e persone.
  tr:
    name: Safran
    synonyms: [Safran çiğdemi, Zaferan]
    care: Güz çiçeklerini şafakta toplayın, üç kırmızı tepeciği aynı gün ayırıp kurutun. Yaprakları kendiliğinden kurumaya bırakın, yazın sulamayın, dört beş yılda bir soğanları ayırın.
    sowing: İri soğanları yaz sonunda ucu yukarı dikin, tarla faresi varsa altına tel serin; küçükler ilk yıl açmaz.
    soil: Derin işlenmiş, kireçli ve çok süzek olmalı; yoksa uyuyan soğan çürür.
    toxic: Soğanları ve fazla miktarda tepeciği hayvanları zehirleyebilir; ona benzeyen acı çiğdem ise hayvan ve insan için öldürücüdür.
  ar:
    name: زعفران
    synonyms: [زعفران حر, جادي]
    care: اقطف أزهار الخريف فجرًا، وانزع المياسم الحمراء الثلاثة وجففها في اليوم نفسه. دع الأوراق تذبل وحدها، ولا تسقه صيفًا، وقسّمه كل أربع سنوات أو خمس.
    sowing: اغرس كورمات كبيرة ورأسها إلى أعلى آخر الصيف، فوق شبك إن وُجدت الفئران؛ الصغيرة تتأخر عامًا.
    soil: عميقة الحرث كلسية سريعة الصرف، وإلا تعفنت الكورمات الساكنة.
    toxic: الكورمات والكميات الكبيرة من المياسم قد تسمم الماشية، واللحلاح الشبيه به قاتل للحيوان والإنسان.
