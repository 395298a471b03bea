scientific: Vicugna pacos
temperatureC: [37.5, 38.9]
weaningDays: [150, 210]
pubertyMonths: [12, 18]
diseases: [gut-worms, mange, liver-fluke, enterotoxaemia, coccidiosis]
text:
  en:
    name: Alpaca
    synonyms: [Huacaya, Suri, Cria]
    care: Keep at least three, shear each spring and check toenails and front teeth. Where winters are dull, youngsters need vitamin D from the vet.
    housing: An open-sided shelter and fencing that stops dogs are the essentials. They share dung piles, which makes paddocks easy to clear.
    feeding: Grass and hay with a camelid mineral meet most needs, and much grain upsets the stomach. Rhododendron, pieris, oleander, yew and ragwort are lethal.
    breeding: Mating induces ovulation, and a pregnant female spits the male off. Crias are normally born by day, so an evening labour suggests trouble.
    vaccination: A yearly clostridial vaccine is usual, often one made for sheep. What may be used on alpacas varies by country and is for a vet to advise.
  es:
    name: Alpaca
    synonyms: [Huacaya, Suri, Paco]
    care: Ten al menos tres, esquila cada primavera y revisa uñas e incisivos. Con inviernos grises, las crías necesitan vitamina D indicada por el veterinario.
    housing: Lo esencial es un cobertizo abierto y un cerco que detenga a los perros. Usan estercoleros comunes, lo que facilita limpiar el potrero.
    feeding: Pasto y heno con minerales para camélidos cubren casi todo; mucho grano les daña el estómago. Rododendro, adelfa, tejo, senecio y garbancillo pueden matarlas.
    breeding: El empadre induce la ovulación, y la hembra preñada rechaza al macho escupiendo. Suelen parir de día; un parto al anochecer anuncia problemas.
    vaccination: Es habitual una vacuna anual contra clostridios, a menudo de ovino. Lo permitido en alpacas varía según el país y debe indicarlo un veterinario.
  fr:
    name: Alpaga
    synonyms: [Huacaya, Suri, Cria]
    care: Gardez-en au moins trois, tondez chaque printemps et vérifiez ongles et incisives. Sous les hivers gris, les jeunes ont besoin de vitamine D prescrite par le vétérinaire.
    housing: L’essentiel est un abri ouvert et une clôture qui arrête les chiens. Leurs crottiers communs rendent le pré facile à nettoyer.
    feeding: Herbe, foin et minéral pour camélidés couvrent presque tout ; trop de grain dérègle l’estomac. Rhododendron, andromède, laurier-rose, if et séneçon leur sont fatals.
    breeding: La saillie induit l’ovulation, et la femelle pleine repousse le mâle en crachant. Les crias naissent de jour ; un travail le soir annonce un problème.
    vaccination: Un vaccin annuel contre les clostridies est d’usage, souvent celui des ovins. Ce qui est permis chez l’alpaga dépend du pays et relève du vétérinaire.
  de:
    name: Alpaka
    synonyms: [Huacaya, Suri, Cria]
    care: Mindestens drei halten, jedes Frühjahr scheren, Nägel und Schneidezähne prüfen. In trüben Wintern brauchen Jungtiere Vitamin D vom Tierarzt.
    housing: Wesentlich sind ein Offenstall und ein Zaun, der Hunde abhält. Gemeinsame Kotplätze machen das Abmisten der Weide leicht.
    feeding: Gras und Heu mit Kamelidenmineral decken fast alles; viel Getreide schadet dem Magen. Rhododendron, Lavendelheide, Oleander, Eibe und Kreuzkraut sind tödlich.
    breeding: Die Paarung löst den Eisprung aus, und eine tragende Stute spuckt den Hengst ab. Fohlen kommen tagsüber; Wehen am Abend deuten auf Probleme.
    vaccination: Üblich ist eine jährliche Clostridienimpfung, oft mit Schafimpfstoff. Was bei Alpakas erlaubt ist, hängt vom Land ab und ist mit dem Tierarzt zu klären.
  pt:
    name: Alpaca
    synonyms: [Huacaya, Suri]
    care: Crie ao menos três, tosquie toda primavera e confira unhas e incisivos. Em invernos nublados, os filhotes precisam de vitamina D indicada pelo veterinário.
    housing: O essencial é um abrigo aberto e cerca que barre cães. Elas defecam em montes comuns, o que facilita limpar o piquete.
    feeding: Pasto e feno com mineral para camelídeos suprem quase tudo; muito grão perturba o estômago. Rododendro, píeris, espirradeira, teixo e senécio são letais.
    breeding: A monta induz a ovulação, e a fêmea prenhe rejeita o macho cuspindo. As crias nascem de dia; parto ao anoitecer sugere problema.
    vaccination: É usual uma vacina anual contra clostrídios, muitas vezes a de ovinos. O que se pode usar em alpacas varia com o país e cabe ao veterinário indicar.
  it:
    name: Alpaca
    synonyms: [Huacaya, Suri, Cria]
    care: Tienine almeno tre, tosa ogni primavera e controlla unghie e incisivi. Negli inverni grigi ai giovani serve vitamina D prescritta dal veterinario.
    housing: L’essenziale è una tettoia aperta e un recinto che fermi i cani. Usano latrine comuni, così il pascolo si pulisce facilmente.
    feeding: Erba e fieno con sali per camelidi coprono quasi tutto; troppi cereali guastano lo stomaco. Rododendro, pieris, oleandro, tasso e senecione sono letali.
    breeding: L’accoppiamento induce l’ovulazione, e la femmina gravida respinge il maschio sputando. I piccoli nascono di giorno; un travaglio serale fa sospettare problemi.
    vaccination: È consueto un vaccino annuale contro i clostridi, spesso quello per ovini. Ciò che è ammesso negli alpaca varia col paese e va chiesto al veterinario.
  tr:
    name: Alpaka
    synonyms: [Huacaya, Suri]
    care: En az üç tane bakın, her ilkbahar kırkın, tırnak ve ön dişleri kontrol edin. Kışı kapalı geçen yerlerde yavrulara veterinerin vereceği D vitamini gerekir.
    housing: Bir yanı açık barınak ve köpekleri durduran çit şarttır. Ortak gübrelik kullandıkları için otlağı temizlemek kolaydır.
    feeding: Çayır, kuru ot ve devegillere uygun mineral çoğu ihtiyacı karşılar; fazla tahıl mideyi bozar. Ormangülü, pieris, zakkum, porsuk ve kanarya otu ölümcüldür.
    breeding: Yumurtlama çiftleşmeyle uyarılır; gebe dişi erkeği tükürerek kovar. Yavrular gündüz doğar; akşam başlayan sancı sorun habercisidir.
    vaccination: Yılda bir, çoğu kez koyunlar için üretilmiş klostridyum aşısı yapılır. Alpakada neyin kullanılabileceği ülkeye göre değişir ve veterinere sorulmalıdır.
  ar:
    name: الألبكة
    synonyms: [ألباكا, ألبكا]
    care: ربِّ ثلاثًا على الأقل وجزّها كل ربيع وافحص الأظافر والقواطع. حيث يغيم الشتاء تحتاج الصغار فيتامين د يصفه البيطري.
    housing: أهم ما يلزمها مظلة مفتوحة الجانب وسياج يصدّ الكلاب. تتبرز في أكوام مشتركة فيسهل تنظيف المرعى.
    feeding: يسدّ العشب والدريس مع أملاح الإبليات معظم حاجتها، وكثرة الحبوب تضر معدتها. الرودودندرون والبيريس والدفلى والطقسوس وزهرة الشيخ قاتلة لها.
    breeding: التزاوج يحرّض الإباضة، والحامل تصدّ الذكر بالبصق. تولد الصغار نهارًا في العادة، فمخاض المساء ينذر بمشكلة.
    vaccination: المعتاد لقاح سنوي ضد المطثيات، وغالبًا ما يكون لقاح الأغنام. المسموح به للألبكة يختلف بحسب البلد ويُرجع فيه إلى البيطري.
