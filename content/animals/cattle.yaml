scientific: Bos taurus
temperatureC: [38.0, 39.4]
weaningDays: [84, 210]
pubertyMonths: [10, 12]
diseases: [bloat, mastitis, milk-fever, foot-and-mouth, lumpy-skin-disease, brucellosis]
text:
  en:
    name: Cattle
    synonyms: [Cow, Bull, Ox, Calf]
    care: A contented cow lies chewing the cud for hours, so check any that stands apart. Milk at regular times and have the feet trimmed yearly.
    housing: Cattle mind heat and mud more than cold. Provide an airy shed, non-slip floors and a dry bed for each.
    feeding: Base the ration on grass, hay or silage, with minerals and ample water. Yew, ragwort, bracken, oleander and quantities of acorns are poisonous.
    breeding: A cow that stands to be mounted is ready to serve within about half a day. Get colostrum into the calf in its first two hours.
    vaccination: Herds are often covered against blackleg, BVD and respiratory viruses, and in some regions foot-and-mouth. Programmes vary by country, so draw up yours with a vet.
  es:
    name: Vaca
    synonyms: [Ganado vacuno, Bovino, Res, Toro, Ternero]
    care: Una vaca a gusto rumia echada durante horas; revisa a la que se aparte. Ordeña a horas fijas y recorta las pezuñas cada año.
    housing: El vacuno sufre más con el calor y el barro que con el frío. Necesita establo ventilado, suelo antideslizante y cama seca para cada animal.
    feeding: Basa la ración en pasto, heno o ensilado, con minerales y agua abundante. Son tóxicos el tejo, el senecio, el helecho común, la adelfa y las bellotas en cantidad.
    breeding: La vaca que se deja montar debe cubrirse en cosa de medio día. El ternero ha de tomar calostro en sus dos primeras horas.
    vaccination: Se suele vacunar contra carbunco sintomático, diarrea viral y virus respiratorios, y en algunas zonas contra la aftosa. Los planes cambian según el país; prepara el tuyo con un veterinario.
  fr:
    name: Vache
    synonyms: [Bovin, Taureau, Bœuf, Veau]
    care: Une vache à l’aise rumine couchée pendant des heures ; examinez celle qui s’isole. Trayez à heures fixes et faites parer les pieds chaque année.
    housing: Les bovins craignent plus la chaleur et la boue que le froid. Prévoyez une étable aérée, un sol antidérapant et un couchage sec pour chacun.
    feeding: Fondez la ration sur l’herbe, le foin ou l’ensilage, avec minéraux et eau à volonté. If, séneçon, fougère aigle, laurier-rose et glands en quantité sont toxiques.
    breeding: Une vache qui accepte le chevauchement est à inséminer dans la demi-journée. Le veau doit boire le colostrum dans ses deux premières heures.
    vaccination: On vaccine souvent contre le charbon symptomatique, la BVD et les virus respiratoires, parfois la fièvre aphteuse. Les programmes varient selon le pays ; établissez le vôtre avec un vétérinaire.
  de:
    name: Rind
    synonyms: [Kuh, Stier, Ochse, Kalb]
    care: Eine zufriedene Kuh liegt stundenlang und käut wieder; abseits stehende Tiere untersuchen. Zu festen Zeiten melken und jährlich die Klauen pflegen lassen.
    housing: Hitze und Morast setzen Rindern mehr zu als Kälte. Nötig sind ein luftiger Stall, trittsichere Böden und ein trockener Liegeplatz je Tier.
    feeding: Grundlage sind Gras, Heu oder Silage, dazu Mineralfutter und reichlich Wasser. Giftig sind Eibe, Jakobskreuzkraut, Adlerfarn, Oleander und größere Mengen Eicheln.
    breeding: Duldet die Kuh das Aufspringen, binnen etwa eines halben Tages besamen. Das Kalb braucht in den ersten zwei Stunden Biestmilch.
    vaccination: Verbreitet sind Impfungen gegen Rindergrippe und Rauschbrand, mancherorts gegen BVD oder Maul- und Klauenseuche. Die Programme sind je nach Land verschieden, daher mit dem Hoftierarzt planen.
  pt:
    name: Vaca
    synonyms: [Gado bovino, Boi, Touro, Bezerro, Vitelo]
    care: Vaca tranquila rumina deitada por horas; examine a que se isolar. Ordenhe em horários fixos e faça o casqueamento todo ano.
    housing: O gado sofre mais com calor e lama do que com frio. Ofereça estábulo arejado, piso antiderrapante e cama seca para cada animal.
    feeding: Baseie a dieta em pasto, feno ou silagem, com sal mineral e água farta. São tóxicos erva-de-rato, maria-mole, samambaia-do-campo, espirradeira e teixo.
    breeding: A vaca que aceita monta deve ser coberta em cerca de meio dia. O bezerro precisa de colostro nas duas primeiras horas.
    vaccination: É comum vacinar contra manqueira, diarreia viral e vírus respiratórios e, em certas regiões, brucelose, raiva e aftosa. Os programas variam conforme o país; monte o seu com um veterinário.
  it:
    name: Bovino
    synonyms: [Vacca, Mucca, Toro, Bue, Vitello]
    care: Una vacca tranquilla rumina sdraiata per ore; controlla quella che si isola. Mungi a orari fissi e fai pareggiare gli unghioni ogni anno.
    housing: I bovini soffrono caldo e fango più del freddo. Servono una stalla ariosa, pavimenti antiscivolo e un giaciglio asciutto per capo.
    feeding: Basa la razione su erba, fieno o insilato, con minerali e molta acqua. Sono velenosi tasso, senecione, felce aquilina, oleandro e ghiande in quantità.
    breeding: La vacca che sta ferma alla monta va fecondata entro mezza giornata circa. Il vitello deve bere il colostro nelle prime due ore.
    vaccination: Spesso si vaccina contro carbonchio sintomatico, BVD e virus respiratori, in certe aree contro l’afta. I piani cambiano da paese a paese; prepara il tuo con il veterinario.
  tr:
    name: Sığır
    synonyms: [İnek, Boğa, Öküz, Dana, Buzağı]
    care: Rahat inek saatlerce yatıp geviş getirir; sürüden ayrı duranı kontrol edin. Hep aynı saatlerde sağın, tırnak bakımını her yıl yaptırın.
    housing: Sığır soğuktan çok sıcaktan ve çamurdan etkilenir. Ahır havadar, zemin kaymaz, her hayvanın yatağı kuru olsun.
    feeding: Rasyonun temeli çayır, kuru ot veya silajdır; mineral ve bol su ekleyin. Porsuk, kanarya otu, kartal eğreltisi, zakkum ve fazla meşe palamudu zehirler.
    breeding: Üzerine atlanınca duran ineği yaklaşık yarım gün içinde tohumlatın. Buzağı ilk iki saatte ağız sütü içmelidir.
    vaccination: Yanıkara, BVD ve solunum virüslerine, bazı bölgelerde şap ve brusellaya karşı aşı yapılır. Programlar ülkeye göre değişir; sizinkini veteriner hekimle hazırlayın.
  ar:
    name: الأبقار
    synonyms: [بقرة, ثور, عجل, بقري]
    care: البقرة المرتاحة ترقد وتجتر ساعات، فافحص كل واحدة تنعزل. احلب في مواعيد ثابتة وقلّم الأظلاف سنويًا.
    housing: تتأذى الأبقار من الحر والوحل أكثر من البرد. وفّر حظيرة مهوّاة وأرضية غير زلقة ومرقدًا جافًا لكل رأس.
    feeding: أساس العليقة العشب أو الدريس أو السيلاج مع الأملاح المعدنية وماء وفير. يسمّمها الطقسوس وزهرة الشيخ والسرخس والدفلى والكثير من ثمار البلوط.
    breeding: البقرة التي تثبت عند الوثب عليها تُلقَّح خلال نصف يوم تقريبًا. يجب أن يرضع العجل اللبأ في أول ساعتين.
    vaccination: يشيع التحصين ضد التفحم العضلي والإسهال الفيروسي وفيروسات التنفس، وفي بعض المناطق ضد الحمى القلاعية. تختلف البرامج بين البلدان، فضع برنامجك مع طبيب بيطري.
