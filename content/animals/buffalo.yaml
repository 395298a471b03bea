scientific: Bubalus bubalis
temperatureC: [37.5, 39.0]
weaningDays: [90, 240]
pubertyMonths: [30, 36]
diseases: [haemorrhagic-septicaemia, foot-and-mouth, mastitis, liver-fluke, brucellosis, bloat]
text:
  en:
    name: Water buffalo
    synonyms: [Buffalo, River buffalo, Carabao]
    care: Buffalo sweat little and need a wallow or showers in hot weather. They let their milk down best for a familiar milker and an unchanging routine.
    housing: Give deep shade in summer and shelter from cold wind for their thin coats. Build gates heavier than for cattle.
    feeding: They use coarse forage better than cows do, but milkers still need green fodder and concentrate. Lantana, oleander, castor and young or drought-struck sorghum are poisonous.
    breeding: Heats are quiet and often at night, so a bull detects them best. Conception improves in the cooler season of shortening days.
    vaccination: Haemorrhagic septicaemia, foot-and-mouth and blackleg vaccines are given where these occur, ideally before the rains. National schemes differ, so follow a local vet’s advice.
  es:
    name: Búfalo
    synonyms: [Búfala, Búfalo de agua, Bucerro, Carabao]
    care: Sudan poco y con calor necesitan charca o duchas. Bajan mejor la leche con un ordeñador conocido y una rutina fija.
    housing: Dales sombra densa en verano y abrigo del viento frío, pues tienen poco pelo. Haz las puertas más recias que para vacas.
    feeding: Aprovechan el forraje basto mejor que las vacas, pero en ordeño piden verde y concentrado. Lantana, adelfa, ricino y sorgo tierno o castigado por la sequía son tóxicos.
    breeding: El celo es discreto y a menudo nocturno; quien mejor lo detecta es el macho. Se preñan más en la época fresca, al acortarse los días.
    vaccination: Se vacunan de septicemia hemorrágica, aftosa y carbunco sintomático donde existen, mejor antes de las lluvias. Los planes nacionales difieren; sigue el consejo de un veterinario local.
  fr:
    name: Buffle
    synonyms: [Bufflonne, Buffle d’eau, Bufflesse]
    care: Le buffle transpire peu et réclame mare ou douches par temps chaud. La bufflonne donne mieux son lait à un trayeur connu, sans changer d’habitudes.
    housing: Offrez une ombre dense en été et un abri contre le vent froid, car le poil est rare. Prévoyez des barrières plus lourdes que pour des vaches.
    feeding: Il valorise les fourrages grossiers mieux que la vache, mais les laitières veulent du vert et du concentré. Lantana, laurier-rose, ricin et sorgho jeune ou touché par la sécheresse sont toxiques.
    breeding: Les chaleurs sont discrètes et souvent nocturnes ; un mâle les repère le mieux. La fécondité remonte en saison fraîche, en jours décroissants.
    vaccination: On vaccine contre septicémie hémorragique, fièvre aphteuse et charbon symptomatique là où ils sévissent, avant les pluies. Les plans nationaux diffèrent ; suivez l’avis d’un vétérinaire local.
  de:
    name: Wasserbüffel
    synonyms: [Büffel, Hausbüffel]
    care: Büffel schwitzen wenig und brauchen bei Hitze Suhle oder Dusche. Die Milch geben sie am besten bei vertrautem Melker und gleichem Ablauf her.
    housing: Im Sommer tiefen Schatten und wegen des dünnen Fells Schutz vor kaltem Wind bieten. Tore schwerer bauen als für Rinder.
    feeding: Grobes Futter verwerten sie besser als Kühe, doch Milchtiere brauchen Grün- und Kraftfutter. Giftig sind Wandelröschen, Oleander, Rizinus, Wasserschierling und junge oder dürregeschädigte Sorghumhirse.
    breeding: Die Brunst ist still und oft nachts; ein Bulle erkennt sie am sichersten. In der kühlen Zeit mit kürzeren Tagen nehmen die Kühe besser auf.
    vaccination: Gegen hämorrhagische Septikämie, Maul- und Klauenseuche und Rauschbrand wird geimpft, wo sie vorkommen, möglichst vor der Regenzeit. Die Länder regeln das verschieden; dem Rat des örtlichen Tierarztes folgen.
  pt:
    name: Búfalo
    synonyms: [Búfala, Bubalino, Búfalo-d’água]
    care: Búfalos suam pouco e no calor precisam de açude ou chuveiro. Soltam melhor o leite com ordenhador conhecido e rotina fixa.
    housing: Dê sombra densa no verão e proteção do vento frio, pois têm pouco pelo. Faça porteiras mais fortes que as de bovinos.
    feeding: Aproveitam forragem grosseira melhor que as vacas, mas em lactação pedem verde e concentrado. Lantana, espirradeira, mamona, erva-de-rato e sorgo novo ou castigado pela seca são tóxicos.
    breeding: O cio é discreto e muitas vezes noturno; o touro o detecta melhor. Emprenham mais na época fresca, de dias mais curtos.
    vaccination: Vacina-se contra septicemia hemorrágica, aftosa e manqueira onde ocorrem, de preferência antes das chuvas. Os planos nacionais diferem; siga a orientação de um veterinário da região.
  it:
    name: Bufalo
    synonyms: [Bufala, Bufalo d’acqua, Annutolo]
    care: I bufali sudano poco e col caldo vogliono pozze o docce. Cedono meglio il latte a un mungitore noto e con abitudini fisse.
    housing: Offri ombra fitta d’estate e riparo dal vento freddo, perché il pelo è rado. Fai cancelli più pesanti che per i bovini.
    feeding: Sfruttano i foraggi grossolani meglio delle vacche, ma in lattazione chiedono verde e concentrati. Lantana, oleandro, ricino e sorgo giovane o in siccità sono velenosi.
    breeding: I calori sono silenti e spesso notturni; il toro li individua meglio. La fertilità sale nella stagione fresca, a giornate calanti.
    vaccination: Si vaccina contro barbone, afta e carbonchio sintomatico dove circolano, meglio prima delle piogge. I piani nazionali differiscono; affidati a un veterinario della zona.
  tr:
    name: Manda
    synonyms: [Camız, Camış, Kömüş, Dombay, Malak]
    care: Manda az terler; sıcakta gölet veya duş ister. Sütünü en iyi tanıdığı sağımcıya ve değişmeyen düzende indirir.
    housing: Yazın koyu gölge sağlayın, kılı seyrek olduğundan soğuk rüzgârdan koruyun. Kapıları sığırınkinden daha sağlam yapın.
    feeding: Kaba yemi inekten iyi değerlendirir, ama sağmallar yeşil ve kesif yem de ister. Ağaç minesi, zakkum, hint yağı bitkisi ve körpe ya da susuz kalmış sorgum zehirlidir.
    breeding: Kızgınlık sessiz ve çoğu kez gece geçer; en iyi boğa fark eder. Günlerin kısaldığı serin mevsimde döl tutma artar.
    vaccination: Görüldükleri yerde barbon, şap ve yanıkara aşıları tercihen yağışlardan önce yapılır. Ülkelerin programları farklıdır; yörenizdeki veterinerin önerisine uyun.
  ar:
    name: الجاموس
    synonyms: [جاموسة, جاموس الماء, جواميس]
    care: يعرق الجاموس قليلًا فيحتاج في الحر بركة أو رشًا بالماء. تدرّ الجاموسة أفضل مع حلّاب تألفه ونظام لا يتغير.
    housing: وفّر ظلًا كثيفًا صيفًا ووقاية من الريح الباردة لخفة شعره. اجعل البوابات أمتن من بوابات الأبقار.
    feeding: يستفيد من العلف الخشن أكثر من البقر، لكن الحلّابة تحتاج علفًا أخضر ومركّزًا. تسمّمه اللانتانا والدفلى والخروع والذرة الرفيعة الصغيرة أو العطشى.
    breeding: الشياع صامت وكثيرًا ما يقع ليلًا، والفحل خير من يكشفه. يتحسن الإخصاب في الموسم البارد مع قصر النهار.
    vaccination: يُحصَّن ضد التسمم الدموي والحمى القلاعية والتفحم العضلي حيث توجد، ويفضَّل قبل الأمطار. الخطط الوطنية متباينة، فاتبع نصيحة بيطري منطقتك.
