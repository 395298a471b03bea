botanical: Trifolium alexandrinum
family: Fabaceae
group: fodder
life: annual
part: leaf
sun: full
frost: halfHardy
waterEveryDays: 10
harvest: { days: 55, from: sowing }
soilPh: [6.5, 7.5]
depthCm: 1
weeks:
  sow: [0, 6]
autumnWeeks: [-10, -5]
problems: [armyworms, root-rot, white-mould, weevils]
text:
  en:
    name: Berseem
    synonyms: [Egyptian clover, Berseem clover]
    care: Mow every month or so, above the new basal shoots, and irrigate once the stubble has healed. Multi-cut kinds give four to six cuts before summer heat ends them.
    sowing: Broadcast onto freshly watered ground in autumn where winters are mild; elsewhere sow after the spring frosts.
    soil: Heavy alkaline silt suits it, and it puts up with some salt.
    toxic: It bloats less than other clovers, but the watery first cut fed wet with dew can still bloat cattle, buffalo and sheep.
  es:
    name: Trébol de Alejandría
    synonyms: [Bersim, Trébol egipcio]
    care: Siega más o menos cada mes, por encima de los brotes basales, y riega cuando cicatrice el rastrojo. Los tipos multicorte dan de cuatro a seis cortes hasta que llega el calor.
    sowing: Siembra a voleo sobre tierra recién regada en otoño si el invierno es suave; si no, tras las heladas de primavera.
    soil: Le conviene el limo pesado y alcalino, y tolera algo de sal.
    toxic: Timpaniza menos que otros tréboles, pero el primer corte, aguanoso y con rocío, aún puede hinchar a vacas, búfalos y ovejas.
  fr:
    name: Trèfle d'Alexandrie
    synonyms: [Bersim]
    care: Fauchez environ tous les mois, au-dessus des jeunes pousses, et irriguez une fois les chaumes cicatrisés. Les types multicoupes donnent quatre à six coupes avant que la chaleur ne les arrête.
    sowing: Semez à la volée sur sol juste arrosé, en automne sous hiver doux, ailleurs après les gelées de printemps.
    soil: Un limon lourd et alcalin lui convient, même un peu salé.
    toxic: Moins météorisant que les autres trèfles, il peut tout de même gonfler bovins, buffles et moutons en première coupe mouillée de rosée.
  de:
    name: Alexandrinerklee
    synonyms: [Ägyptischer Klee]
    care: Etwa monatlich oberhalb der neuen Basistriebe mähen und wässern, sobald die Stoppel verheilt ist. Mehrschnittige Sorten liefern vier bis sechs Schnitte, bis Hitze oder Frost sie beendet.
    sowing: In wintermilden Gebieten im Herbst auf frisch bewässerten Boden streuen, sonst nach den Frühjahrsfrösten säen.
    soil: Schwerer, alkalischer Schluff sagt ihm zu, auch etwas Salz wird vertragen.
    toxic: Er bläht weniger als anderer Klee, doch der wässrige, taunasse erste Schnitt kann Rinder, Büffel und Schafe dennoch aufblähen.
  pt:
    name: Trevo-alexandrino
    synonyms: [Bersim, Trevo-da-alexandria]
    care: Corte mais ou menos todo mês, acima dos brotos da base, e irrigue quando a resteva cicatrizar. Os tipos de vários cortes dão de quatro a seis até chegar o calor.
    sowing: Semeie a lanço em terra recém-regada no outono, onde o inverno é ameno; nos outros lugares, após as geadas.
    soil: Vai bem em silte pesado e alcalino, e tolera algum sal.
    toxic: Causa menos timpanismo que outros trevos, mas o primeiro corte, aguado e com orvalho, ainda pode estufar bovinos, búfalos e ovinos.
  it:
    name: Trifoglio alessandrino
    synonyms: [Bersim, Trifoglio egiziano]
    care: Falciare circa ogni mese, sopra i nuovi getti basali, e irrigare quando le stoppie sono cicatrizzate. I tipi a più tagli ne danno da quattro a sei prima del caldo estivo.
    sowing: Seminare a spaglio su terra appena irrigata in autunno dove l'inverno è mite, altrove dopo le gelate primaverili.
    soil: Gli si addice il limo pesante e alcalino, anche un po' salino.
    toxic: Gonfia meno di altri trifogli, ma il primo taglio, acquoso e bagnato di rugiada, può dare meteorismo a bovini, bufali e pecore.
  tr:
    name: İskenderiye üçgülü
    synonyms: [Bersim, Mısır üçgülü]
    care: Aşağı yukarı ayda bir, dipteki yeni sürgünlerin üstünden biçin; anız kapanınca sulayın. Çok biçimli çeşitler yaz sıcağına kadar dört ila altı biçim verir.
    sowing: Kışı ılık yerde güzün yeni sulanmış toprağa serpin; başka yerde ilkbahar donlarından sonra ekin.
    soil: Ağır, alkali milli toprağı sever, biraz tuza da katlanır.
    toxic: Öteki üçgüllerden az şişirir, ama sulu ilk biçim çiyliyken verilirse sığır, manda ve koyunu yine de şişirebilir.
  ar:
    name: برسيم مصري
    synonyms: [برسيم, برسيم مسقاوي, نفل إسكندراني]
    care: حشّه كل شهر تقريبًا فوق البراعم القاعدية، واروه بعد أن تلتئم أعقابه. المسقاوي يعطي أربع حشات إلى ست قبل أن ينهيه حر الصيف.
    sowing: ابذره على اللمعة في الخريف حيث الشتاء معتدل، وفي غير ذلك بعد صقيع الربيع.
    soil: تناسبه الغرينية الثقيلة القلوية، ويتحمل شيئًا من الملوحة.
    toxic: نفاخه أقل من سائر النفل، لكن الحشة الأولى الكثيرة الماء قد تنفخ الأبقار والجاموس والأغنام إن قُدمت بنداها.
