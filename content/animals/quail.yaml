scientific: Coturnix japonica
temperatureC: [40.4, 42.0]
pubertyMonths: [1.5, 2]
diseases: [ulcerative-enteritis, coccidiosis, avian-influenza, newcastle-disease, red-mite]
text:
  en:
    name: Quail
    synonyms: [Japanese quail, Coturnix]
    care: Move calmly around quail and give them sand to bathe in. Remove any pecked bird at once, before the others join in.
    housing: Startled quail shoot straight up, so fit a soft roof. Use fine rat-proof mesh and plenty of cover at ground level.
    feeding: Feed fine, high-protein game crumb, with extra calcium for layers and shallow drinkers for chicks. Avocado, rhubarb leaves, tomato foliage and castor beans are toxic.
    breeding: Keep one male to four or five hens. They rarely sit, so plan on an incubator and a warm brooder.
    vaccination: Backyard quail generally go unvaccinated and rely on good hygiene. Some countries expect Newcastle cover, so ask a vet how it is where you live.
  es:
    name: Codorniz
    synonyms: [Codorniz japonesa, Coturnix]
    care: Muévete con calma entre ellas y dales arena para bañarse. Retira enseguida a la picoteada, antes de que se sumen las demás.
    housing: Al asustarse saltan en vertical; pon un techo blando. Usa malla fina contra ratas y muchos escondites a ras de suelo.
    feeding: Da migaja fina rica en proteína, calcio extra a las ponedoras y bebederos poco hondos a las crías. Aguacate, hojas de ruibarbo y de tomate y ricino son tóxicos.
    breeding: Ten un macho por cuatro o cinco hembras. Casi nunca incuban, así que cuenta con incubadora y criadora.
    vaccination: Las codornices caseras no suelen vacunarse y dependen de la higiene. Algunos países piden la de Newcastle; pregunta a un veterinario cómo es donde vives.
  fr:
    name: Caille
    synonyms: [Caille du Japon, Cailleteau]
    care: Bougez calmement près des cailles et offrez-leur un bain de sable. Retirez aussitôt tout oiseau piqué, avant que les autres s’acharnent.
    housing: Effrayées, elles décollent à la verticale ; prévoyez un plafond souple. Posez un grillage fin contre les rats et de nombreuses cachettes au sol.
    feeding: Donnez des miettes pour gibier riches en protéines, du calcium aux pondeuses et des abreuvoirs peu profonds aux petits. Avocat, feuilles de rhubarbe et de tomate et ricin sont toxiques.
    breeding: Gardez un mâle pour quatre ou cinq femelles. Elles couvent rarement ; il faut un incubateur et une éleveuse chauffée.
    vaccination: Les cailles familiales ne sont guère vaccinées et comptent sur l’hygiène. Certains pays demandent le vaccin Newcastle ; voyez avec un vétérinaire ce qu’il en est chez vous.
  de:
    name: Wachtel
    synonyms: [Japanwachtel, Legewachtel]
    care: Sich bei Wachteln ruhig bewegen und ein Sandbad anbieten. Angepickte Tiere sofort herausnehmen, bevor die anderen mitmachen.
    housing: Erschreckte Wachteln schießen senkrecht hoch, daher eine weiche Decke einziehen. Engmaschigen, rattensicheren Draht und viel Deckung am Boden vorsehen.
    feeding: Feines, eiweißreiches Wachtelfutter geben, Legehennen zusätzlich Kalk, Küken nur flache Tränken. Avocado, Rhabarberblätter, Tomatenlaub und Rizinus sind giftig.
    breeding: Einen Hahn auf vier bis fünf Hennen halten. Sie brüten selten selbst, also Brutapparat und warme Aufzuchtbox einplanen.
    vaccination: Hobbywachteln bleiben meist ungeimpft und sind auf Hygiene angewiesen. Manche Länder verlangen Newcastle-Schutz; was vor Ort gilt, weiß der Tierarzt.
  pt:
    name: Codorna
    synonyms: [Codorniz, Codorna-japonesa]
    care: Mova-se com calma perto delas e dê areia para o banho. Retire logo a ave bicada, antes que as outras ataquem também.
    housing: Assustadas, saltam na vertical; instale um teto macio. Use tela fina contra ratos e muitos esconderijos no chão.
    feeding: Dê ração fina rica em proteína, cálcio extra às poedeiras e bebedouros rasos aos filhotes. Abacate, folhas de ruibarbo e de tomateiro e mamona são tóxicos.
    breeding: Tenha um macho para quatro ou cinco fêmeas. Elas quase nunca chocam, então conte com chocadeira e criadeira aquecida.
    vaccination: Codornas de quintal em geral não são vacinadas e dependem de higiene. Alguns países pedem a de Newcastle; pergunte ao veterinário como é onde você mora.
  it:
    name: Quaglia
    synonyms: [Quaglia giapponese, Coturnix]
    care: Muoviti con calma e offri sabbia per il bagno. Togli subito la quaglia beccata, prima che le altre infieriscano.
    housing: Se spaventate scattano in verticale; monta un tetto morbido. Usa rete fitta contro i ratti e molti ripari a terra.
    feeding: Dai sbriciolato proteico da selvaggina, calcio in più alle ovaiole e abbeveratoi bassi ai pulcini. Avocado, foglie di rabarbaro e di pomodoro e ricino sono tossici.
    breeding: Tieni un maschio ogni quattro o cinque femmine. Covano di rado, quindi servono incubatrice e allevatrice riscaldata.
    vaccination: Le quaglie di casa in genere non si vaccinano e contano sull’igiene. Alcuni paesi richiedono il vaccino per la Newcastle; chiedi al veterinario come funziona da te.
  tr:
    name: Bıldırcın
    synonyms: [Japon bıldırcını]
    care: Yanlarında sakin hareket edin ve kum banyosu verin. Gagalanan kuşu, ötekiler de saldırmadan hemen ayırın.
    housing: Ürken bıldırcın dikine fırlar; tavanı yumuşak yapın. Sıçan geçirmez ince tel kullanın, yerde bolca saklanma yeri bırakın.
    feeding: İnce, yüksek proteinli yem, yumurtlayanlara ek kalsiyum, civcivlere sığ suluk verin. Avokado, ravent ve domates yaprağı ile hint yağı tohumu zehirlidir.
    breeding: Dört beş dişiye bir erkek bulundurun. Nadiren gurk olurlar; kuluçka makinesi ve sıcak bir ana makinesi gerekir.
    vaccination: Evde bakılan bıldırcınlar çoğunlukla aşılanmaz, temizlikle korunur. Bazı ülkeler yalancı veba aşısı ister; sizdeki durumu veterinere sorun.
  ar:
    name: السمان
    synonyms: [فري, سلوى, سمّان ياباني]
    care: تحرّك بهدوء حوله ووفّر له رملًا يتمرغ فيه. اعزل الطائر المنقور فورًا قبل أن تهاجمه البقية.
    housing: يقفز السمان عموديًا إذا فزع، فاجعل السقف لينًا. استعمل شبكًا ضيقًا يمنع الجرذان وأكثر من المخابئ الأرضية.
    feeding: قدّم علفًا ناعمًا عالي البروتين، وكالسيوم إضافيًا للبياض، ومشارب ضحلة للصغار. الأفوكادو وأوراق الراوند والطماطم وبذور الخروع سامة له.
    breeding: أبقِ ذكرًا لكل أربع إناث أو خمس. نادرًا ما ترقد الأنثى، فجهّز فقاسة وحضّانة دافئة.
    vaccination: لا يُحصَّن سمان المنازل غالبًا ويُعتمد فيه على النظافة. تشترط بعض الدول لقاح نيوكاسل، فاسأل البيطري عن الحال في بلدك.
